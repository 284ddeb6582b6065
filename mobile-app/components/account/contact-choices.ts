import { type ContactTopic, contactTopicSchema } from "@leeway/contract/contact";
import type { Product } from "@leeway/contract/products";
import type { Choice } from "@/components/account/choice-field";
import { PRODUCT_ICONS } from "@/components/products/product-appearance";
import type { GlyphName } from "@/design-system";
import { t } from "@/i18n";

const TOPIC_ICONS: Record<ContactTopic, GlyphName> = {
  "product-updates": "campaign",
  "technical-support": "build",
  warranty: "verified-user",
  feedback: "rate-review",
  other: "more-horiz",
};

export function buildTopicChoices(): Choice<ContactTopic>[] {
  return contactTopicSchema.options.map((topic) => ({
    value: topic,
    icon: TOPIC_ICONS[topic],
    title: t(`account.contact.topics.${topic}`),
  }));
}

export function buildProductChoices(products: readonly Product[]): Choice<string | null>[] {
  return [
    { value: null, icon: "remove", title: t("account.contact.noProduct") },
    ...products.map(({ id, kind, model, serial }) => ({
      ...PRODUCT_ICONS[kind],
      value: id,
      title: model,
      subtitle: serial,
    })),
  ];
}
