/** The power drawn and the speed of a typical boat in still water at one throttle setting. */
export interface ModelTableRow {
  throttlePct: number;
  powerKW: number;
  speedKmh: number;
}

interface CatalogEntry {
  model: string;
  nominalKW: number;
  batteryCapacityKWh: number;
}

export interface OutboardModel extends CatalogEntry {
  kind: "outboard";
  includesModule: boolean;
  /** Ascending in every column. */
  table: readonly ModelTableRow[];
  /** The default for trip planning; one of the rows of `table`. */
  planningRow: ModelTableRow;
}

export interface AccessoryModel extends CatalogEntry {
  kind: "battery" | "module";
}

export type CatalogModel = OutboardModel | AccessoryModel;

function createRow(throttlePct: number, powerKW: number, speedKmh: number): ModelTableRow {
  return { throttlePct, powerKW, speedKmh };
}

export const OUTBOARD_MODELS: readonly [OutboardModel, ...OutboardModel[]] = [
  {
    kind: "outboard",
    model: "Leeway 1",
    nominalKW: 1,
    batteryCapacityKWh: 1.3,
    includesModule: false,
    table: [
      createRow(15, 0.02, 2.5),
      createRow(30, 0.09, 4),
      createRow(50, 0.25, 5.7),
      createRow(70, 0.49, 7.1),
      createRow(85, 0.72, 8.1),
      createRow(100, 1, 9),
    ],
    planningRow: createRow(50, 0.25, 5.7),
  },
  {
    kind: "outboard",
    model: "Leeway 3",
    nominalKW: 3,
    batteryCapacityKWh: 2.7,
    includesModule: true,
    table: [
      createRow(10, 0.03, 3),
      createRow(25, 0.19, 5.6),
      createRow(43, 0.55, 8),
      createRow(55, 0.9, 9.4),
      createRow(70, 1.5, 11.4),
      createRow(85, 2.2, 13.7),
      createRow(100, 3, 16),
    ],
    planningRow: createRow(43, 0.55, 8),
  },
  {
    kind: "outboard",
    model: "Leeway 6",
    nominalKW: 6,
    batteryCapacityKWh: 5.4,
    includesModule: true,
    table: [
      createRow(10, 0.06, 3.4),
      createRow(20, 0.24, 5.4),
      createRow(35, 0.74, 7.9),
      createRow(50, 1.5, 10),
      createRow(70, 2.9, 13.5),
      createRow(85, 4.3, 17.5),
      createRow(100, 6, 22),
    ],
    planningRow: createRow(50, 1.5, 10),
  },
  {
    kind: "outboard",
    model: "Leeway 11",
    nominalKW: 11,
    batteryCapacityKWh: 5.4,
    includesModule: true,
    table: [
      createRow(10, 0.11, 3.8),
      createRow(20, 0.44, 6),
      createRow(30, 1, 7.9),
      createRow(42, 2, 10),
      createRow(60, 4, 13.5),
      createRow(80, 7, 21),
      createRow(100, 11, 29),
    ],
    planningRow: createRow(42, 2, 10),
  },
];

export const CATALOG: readonly CatalogModel[] = [
  ...OUTBOARD_MODELS,
  { kind: "battery", model: "Leeway Pack", nominalKW: 0, batteryCapacityKWh: 2.7 },
  { kind: "module", model: "Leeway Link", nominalKW: 0, batteryCapacityKWh: 0 },
];

export function findModel(model: string): CatalogModel | undefined {
  return CATALOG.find((entry) => entry.model === model);
}

export function findOutboardModel(model: string): OutboardModel | undefined {
  return OUTBOARD_MODELS.find((entry) => entry.model === model);
}
