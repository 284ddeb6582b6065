export type DealerRepository = object;
