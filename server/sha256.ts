import { hash } from "node:crypto";

export function computeSha256(value: string | Uint8Array): string {
  return hash("sha256", value);
}
