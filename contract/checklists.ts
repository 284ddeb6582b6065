import * as z from "zod";
import { createTextSchema, idSchema, nameSchema, timestampSchema } from "./fields";
import { LIMITS } from "./limits";
import { type SyncedCollectionDefinition, syncedRecordSchema } from "./sync";

export const MAX_ITEM_TEXT_LENGTH = 200;

/** JSON takes six bytes for each of these, so a full list of them would exceed `LIMITS.requestBytes`. */
const CONTROL_CHARACTER = /(?![\t\n\r])\p{Cc}/u;

const checklistItemTextSchema = createTextSchema(MAX_ITEM_TEXT_LENGTH, "Enter the item.").refine(
  (text) => !CONTROL_CHARACTER.test(text),
  "Remove the unsupported characters.",
);

const checklistItemSchema = z.object({
  id: idSchema,
  text: checklistItemTextSchema,
  order: z.int().nonnegative(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

const checklistItemsSchema = z
  .array(checklistItemSchema)
  .max(LIMITS.itemsPerChecklist, `A checklist can have up to ${LIMITS.itemsPerChecklist} items.`);

export const checklistTemplateSchema = syncedRecordSchema.extend({
  title: nameSchema,
  builtIn: z.boolean(),
  items: checklistItemsSchema,
});
export type ChecklistTemplate = z.infer<typeof checklistTemplateSchema>;

/** A run copies `title` and `items`, so that the history outlives edits to the template. */
export const checklistRunSchema = syncedRecordSchema.extend({
  templateId: idSchema,
  title: nameSchema,
  items: checklistItemsSchema,
  checkedItemIds: z.array(idSchema).max(LIMITS.itemsPerChecklist),
  startedAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});
export type ChecklistRun = z.infer<typeof checklistRunSchema>;

export const checklistCollection: SyncedCollectionDefinition<ChecklistTemplate> = {
  name: "checklists",
  schema: checklistTemplateSchema,
  maxCount: LIMITS.checklists,
  limitMessage: `You can keep up to ${LIMITS.checklists} checklists. Delete one first.`,
};

export const checklistRunCollection: SyncedCollectionDefinition<ChecklistRun> = {
  name: "checklist-runs",
  schema: checklistRunSchema,
  maxCount: LIMITS.checklistRuns,
  limitMessage: `The history holds up to ${LIMITS.checklistRuns} checklist runs. Delete one first.`,
};
