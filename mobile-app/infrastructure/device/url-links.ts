import type { EmailDraft, Links } from "@/domain/ports/links";

interface UrlOpener {
  platform: string;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<unknown>;
  openSettings(): Promise<unknown>;
}

export function createUrlLinks(opener: UrlOpener): Links {
  const openUrl = (url: string): Promise<boolean> => hasSucceeded(opener.openUrl(url));
  return {
    openUrl,
    openDialer: (phoneNumber) => openUrl(buildPhoneUrl(phoneNumber)),
    openEmail: (draft) => openUrl(buildEmailUrl(draft)),
    openDirections({ lat, lon }) {
      const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
      return openUrl(
        opener.platform === "ios" ? `https://maps.apple.com/?daddr=${point}` : `geo:${point}?q=${point}`,
      );
    },
    openAppSettings: () => hasSucceeded(opener.openSettings()),
  };
}

function hasSucceeded(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

/** The "(0)" in "+49 (0)7541" is a trunk prefix, which is not dialled after a country code. */
function buildPhoneUrl(phoneNumber: string): string {
  const withoutTrunkPrefix = phoneNumber.replace(/^(\s*(?:\+|00)\d+\s*)\(0\)/, "$1");
  return `tel:${withoutTrunkPrefix.replace(/[^\d+]/g, "")}`;
}

function buildEmailUrl({ address, subject, body }: EmailDraft): string {
  const recipient = encodeURIComponent(address).replace("%40", "@");
  const fields = [];
  if (subject) fields.push(`subject=${encodeURIComponent(subject)}`);
  if (body) fields.push(`body=${encodeURIComponent(body)}`);
  return fields.length > 0 ? `mailto:${recipient}?${fields.join("&")}` : `mailto:${recipient}`;
}
