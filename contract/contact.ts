import * as z from "zod";
import { createTextSchema, idSchema } from "./fields";
import { LIMITS } from "./limits";

export const contactTopicSchema = z.enum(
  ["product-updates", "technical-support", "warranty", "feedback", "other"],
  {
    error: "Choose a topic.",
  },
);
export type ContactTopic = z.infer<typeof contactTopicSchema>;

/** The body of `POST /contact`. */
export const contactMessageSchema = z.object({
  /** One id per draft. A retry with the same id and content is not mailed again. */
  id: idSchema.optional(),
  topic: contactTopicSchema,
  productId: idSchema.nullish(),
  message: createTextSchema(LIMITS.messageLength, "Enter your message."),
});
export type ContactMessage = z.infer<typeof contactMessageSchema>;
