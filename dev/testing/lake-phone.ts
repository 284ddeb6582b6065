import { seedLake } from "../seed/lake/seed-lake";
import { launchPhone } from "./test-phone";

export const MEERSBURG = { lat: 47.694, lon: 9.272 };

/** A phone in Meersburg whose server holds the Lake Constance sample data. */
export async function launchLakePhone(location: "undetermined" | "granted" | "denied" = "granted") {
  const phone = await launchPhone({ permissions: { location } });
  await seedLake(phone.server.repositories);
  await phone.device.emitPosition(MEERSBURG);
  return phone;
}
