import type { ContactTopic } from "@leeway/contract/contact";

export interface StoredContactMessage {
  /** Covers the user, the draft's id and the content, so that a retry matches and an edited draft does not. */
  requestHash: string;
  userId: string;
  topic: ContactTopic;
  productId: string | null;
  message: string;
  sentAt: string;
}

export interface ContactMessageRepository {
  has(requestHash: string): Promise<boolean>;
  insertIfAbsent(message: StoredContactMessage): Promise<void>;
}
