import { contactMessageSchema, contactTopicSchema } from "@leeway/contract/contact";
import * as z from "zod";
import { parseUserInput } from "@/domain/user-input-error";
import type { CoreStores } from "@/stores/core-stores";
import type { ReadableStore } from "@/stores/readable-store";

const contactDraftSchema = z.object({
  /** Set at the first edit. The server mails a repeated request with the same id and content only once. */
  id: z.string().optional(),
  topic: contactTopicSchema,
  productId: z.string().nullable(),
  message: z.string(),
});
export type ContactDraft = z.infer<typeof contactDraftSchema>;

/** The message to the manufacturer. It is stored at every edit, and kept until the server has mailed it. */
export interface ContactStore extends ReadableStore<ContactDraft> {
  edit(changes: Partial<Omit<ContactDraft, "id">>): void;
  /** Rejects with `UserInputError` or `RequestError`. */
  send(): Promise<void>;
}

export function createContactStore(
  createId: () => string,
  { session, userStorage, sync, products }: Pick<CoreStores, "session" | "userStorage" | "sync" | "products">,
): ContactStore {
  const draft = userStorage.createValue("contact-draft", contactDraftSchema, {
    topic: "product-updates",
    productId: null,
    message: "",
  });

  return {
    ...draft,
    edit(changes) {
      const current = draft.getState();
      draft.set({ ...current, ...changes, id: current.id ?? createId() });
    },
    async send() {
      const sentDraft = draft.getState();
      // The product may have been deleted since it was chosen.
      const product = sentDraft.productId ? products.getState().get(sentDraft.productId) : undefined;
      const body = parseUserInput(contactMessageSchema, { ...sentDraft, productId: product?.id });
      // The server refuses a product that is still in the outbox.
      if (product) await sync.synchronize();
      await session.api.send({ method: "POST", path: "/contact", body });
      if (draft.getState() === sentDraft) draft.reset();
    },
  };
}
