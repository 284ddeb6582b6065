import type { ChecklistTemplate } from "@leeway/contract/checklists";
import { t } from "@/i18n";

/** Saved runs refer to the ids that derive from `idPrefix`, the first four groups of a UUID. */
function createBuiltIn(name: "preDeparture" | "invasiveSpecies", idPrefix: string): ChecklistTemplate {
  const formatId = (index: number): string => `${idPrefix}-${String(index).padStart(12, "0")}`;
  const texts: readonly string[] = t(`checklists.${name}.items`, { returnObjects: true });
  return {
    id: formatId(0),
    title: t(`checklists.${name}.title`),
    builtIn: true,
    items: texts.map((text, order) => ({ id: formatId(order + 1), text, order })),
    updatedAt: new Date(0).toISOString(),
  };
}

export const PRE_DEPARTURE = createBuiltIn("preDeparture", "5f0c1a52-7d3e-4b61-9a41");
export const INVASIVE_SPECIES = createBuiltIn("invasiveSpecies", "b83e6d17-2c94-4f08-8e52");
