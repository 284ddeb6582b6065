import type { AppDriver } from "./screenshot-state";

export function setLocationPermission(app: AppDriver, permission: "undetermined" | "denied"): Promise<void> {
  return app.page.evaluate((status) => {
    preview.phone?.device.permissions.location.setStatus(status);
    return preview.stores.location.refreshPermission();
  }, permission);
}

export async function searchPlace(app: AppDriver, query: string): Promise<void> {
  await app.press(/^(Change the place|Find a place)/);
  await app.fill("Town or village", query);
}
