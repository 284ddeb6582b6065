import type { CatalogModel } from "@leeway/contract/catalog";
import type { Product } from "@leeway/contract/products";
import type { GlyphName, Tone } from "@/design-system";
import { t } from "@/i18n";

export const PRODUCT_ICONS: Record<Product["kind"], { icon: GlyphName; tone: Tone }> = {
  outboard: { icon: "directions-boat", tone: "water" },
  battery: { icon: "battery-charging-full", tone: "energy" },
  module: { icon: "bluetooth", tone: "warning" },
};

export function describeModel({
  kind,
  nominalKW: power,
  batteryCapacityKWh: capacity,
}: CatalogModel | Product): string {
  return t(`products.${kind}Summary`, { power, capacity });
}
