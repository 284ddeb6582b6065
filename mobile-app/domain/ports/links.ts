import type { Coordinate } from "@leeway/contract/fields";

export interface EmailDraft {
  address: string;
  subject?: string;
  body?: string;
}

/** Each method hands over to another app, resolves to whether it opened, and never rejects. */
export interface Links {
  openUrl(url: string): Promise<boolean>;
  openDialer(phoneNumber: string): Promise<boolean>;
  openEmail(draft: EmailDraft): Promise<boolean>;
  openDirections(destination: Coordinate): Promise<boolean>;
  openAppSettings(): Promise<boolean>;
}
