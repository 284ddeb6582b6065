export type PlaceRepository = object;
