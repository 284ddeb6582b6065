export type FirmwareRepository = object;
