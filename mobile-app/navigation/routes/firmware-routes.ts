import { FirmwareUpdateScreen } from "@/screens/firmware/firmware-update-screen";

export const FIRMWARE_ROUTES = { FirmwareUpdate: FirmwareUpdateScreen };
