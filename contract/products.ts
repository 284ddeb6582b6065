import * as z from "zod";
import { findModel } from "./catalog";
import { createTextSchema, idSchema, timestampSchema, versionSchema } from "./fields";
import { LIMITS } from "./limits";
import { syncedRecordSchema } from "./sync";

export const DUPLICATE_SERIAL_MESSAGE = "Already added";
export const PRODUCT_LIMIT_MESSAGE = `You can keep up to ${LIMITS.products} products. Delete one first.`;

const serialSchema = z
  .string()
  .overwrite((serial) => serial.replace(/[\s-]/g, "").toUpperCase())
  .regex(/^[A-Z0-9]{8,12}$/, "A serial number has 8 to 12 letters and digits.");

export const newProductSchema = z.object({
  id: idSchema.optional(),
  model: z.string().refine((model) => findModel(model) !== undefined, "Choose a model from the list."),
  serial: serialSchema,
});
export type NewProduct = z.infer<typeof newProductSchema>;

/** The fields that change after a product is added. */
export const productStateSchema = z.object({
  /** The id that the module reports, which is the same on every phone, unlike its Bluetooth id. */
  moduleId: createTextSchema(64).nullable(),
  controlFw: versionSchema.nullable(),
  moduleFw: versionSchema.nullable(),
  /** Outings that started before this instant are left out of the boat's own speed curve. */
  curveResetAt: timestampSchema.nullable(),
});
export type ProductState = z.infer<typeof productStateSchema>;

export const productSchema = syncedRecordSchema.extend({
  model: z.string(),
  serial: z.string(),
  kind: z.enum(["outboard", "battery", "module"]),
  batteryCapacityKWh: z.number(),
  nominalKW: z.number(),
  addedAt: timestampSchema,
  ...productStateSchema.shape,
});
export type Product = z.infer<typeof productSchema>;

export const productPatchSchema = productStateSchema.extend({ updatedAt: timestampSchema }).partial();
export type ProductPatch = z.infer<typeof productPatchSchema>;

/** Builds the record for a product that is added now. Throws if `model` is not in the catalog. */
export function buildProduct({ id, model, serial }: Required<NewProduct>): Product {
  const catalogModel = findModel(model);
  if (!catalogModel) throw new Error(`model "${model}" is not in the catalog`);
  const { kind, batteryCapacityKWh, nominalKW } = catalogModel;
  const addedAt = new Date().toISOString();
  return {
    id,
    model,
    serial,
    kind,
    batteryCapacityKWh,
    nominalKW,
    moduleId: null,
    controlFw: null,
    moduleFw: null,
    curveResetAt: null,
    addedAt,
    updatedAt: addedAt,
  };
}
