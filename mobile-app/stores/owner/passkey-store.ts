import { sessionSchema } from "@leeway/contract/auth";
import {
  type Passkey,
  passkeyRegistrationOptionsSchema,
  passkeySchema,
  passkeySignInOptionsSchema,
} from "@leeway/contract/passkeys";
import * as z from "zod";
import type { Passkeys } from "@/domain/ports/passkeys";
import { UserInputError } from "@/domain/user-input-error";
import { t } from "@/i18n";
import type { CoreStores } from "@/stores/core-stores";
import type { ReadableStore } from "@/stores/readable-store";

const PASSKEYS_PATH = "/auth/passkeys";

export interface PasskeyStore {
  /** True until the user dismisses the offer, or creates or uses a passkey on this phone. */
  isOfferOpen: ReadableStore<boolean>;
  closeOffer(): void;
  isSupported(): boolean;
  list(): Promise<Passkey[]>;
  /** Resolves to null if the user cancels the phone's prompt. Without `name`, the server chooses one. */
  create(name?: string): Promise<Passkey | null>;
  remove(id: string): Promise<void>;
  /** Changes nothing if the user cancels the phone's prompt. */
  signIn(): Promise<void>;
}

export function createPasskeyStore(
  authenticator: Passkeys,
  { session, userStorage }: Pick<CoreStores, "session" | "userStorage">,
): PasskeyStore {
  const { api } = session;
  const isOfferOpen = userStorage.createValue("passkey-offer", z.boolean(), true);
  const closeOffer = (): void => isOfferOpen.set(false);

  return {
    isOfferOpen,
    closeOffer,
    isSupported: authenticator.isSupported,
    list: () => api.get(PASSKEYS_PATH, passkeySchema.array()),
    remove: async (id) => void (await api.send({ method: "DELETE", path: `${PASSKEYS_PATH}/${id}` })),

    async create(name) {
      const optionsPath = `${PASSKEYS_PATH}/registration-options`;
      const options = await api.post(optionsPath, undefined, passkeyRegistrationOptionsSchema);
      const result = await authenticator.create(options).catch((cause) => {
        throw new UserInputError(t("account.passkeys.creationFailed"), { cause });
      });
      if (result.type === "cancelled") return null;
      const passkey = await api.post(PASSKEYS_PATH, { name, credential: result.credential }, passkeySchema);
      closeOffer();
      return passkey;
    },

    async signIn() {
      const optionsPath = `${PASSKEYS_PATH}/sign-in-options`;
      const options = await api.post(optionsPath, undefined, passkeySignInOptionsSchema);
      const result = await authenticator.get(options).catch((cause) => {
        throw new UserInputError(t("signIn.passkeyFailed"), { cause });
      });
      if (result.type === "cancelled") return;
      const body = { credential: result.credential };
      await session.start(await api.post(`${PASSKEYS_PATH}/sign-in`, body, sessionSchema));
      closeOffer();
    },
  };
}
