/** `denied` means that only the phone's settings may be able to change it. */
export type PermissionStatus = "undetermined" | "granted" | "denied";
