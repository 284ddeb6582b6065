export type PoiRepository = object;
