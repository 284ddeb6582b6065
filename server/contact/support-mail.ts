import type { ContactTopic } from "@leeway/contract/contact";
import type { Product } from "@leeway/contract/products";
import type { StoredUser } from "../account/repository";
import type { Mail } from "../mail/mailer";

const TOPIC_TITLES: Record<ContactTopic, string> = {
  "product-updates": "Product updates",
  "technical-support": "Technical support",
  warranty: "Warranty",
  feedback: "Feedback",
  other: "Other",
};

interface SupportRequest {
  user: StoredUser;
  topic: ContactTopic;
  product: Product | undefined;
  message: string;
}

function describeProduct({ model, serial, controlFw, moduleFw }: Product): string[] {
  return [
    `Product: ${model}, serial ${serial}`,
    `Firmware: control ${controlFw ?? "unknown"}, module ${moduleFw ?? "unknown"}`,
  ];
}

/** Free text goes into the body only; the headers hold fixed text and validated values. */
export function buildSupportMail(
  supportEmail: string,
  { user, topic, product, message }: SupportRequest,
): Mail {
  const details = [`Owner: ${user.email}`];
  if (user.displayName) details.push(`Name: ${user.displayName.replace(/\s+/g, " ")}`);
  if (product) details.push(...describeProduct(product));
  return {
    to: supportEmail,
    replyTo: user.email,
    subject: product ? `${TOPIC_TITLES[topic]}: ${product.model} ${product.serial}` : TOPIC_TITLES[topic],
    text: `${details.join("\n")}\n\n${message}\n`,
  };
}
