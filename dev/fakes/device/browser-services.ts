import type { DocumentPicker } from "@/domain/ports/document-picker";
import type { Sharing, TextFile } from "@/domain/ports/sharing";
import type { FakeDiskOptions, FileContents } from "./fake-disk";

const FILE_CACHE_NAME = "leeway-files";
/** The Cache API keys its entries by URL; this one is never requested. */
const FILE_URL_PREFIX = "/fake-files?path=";

export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    pickFile: () =>
      new Promise((resolve) => {
        const input = document.createElement("input");
        input.type = "file";
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files?.[0];
          if (!file) return resolve(null);
          const readBytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
          resolve({ name: file.name, byteCount: file.size, readBytes });
        };
        input.click();
      }),
  };
}

export function createBrowserSharing(): Sharing {
  return {
    shareText: (text) => downloadFile({ name: "Shared from Leeway.txt", mimeType: "text/plain", text }),
    shareFile: downloadFile,
  };
}

async function downloadFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Options for `createFakeDevice` that keep its files across reloads. The Cache API needs localhost or HTTPS. */
export async function loadBrowserFiles(): Promise<FakeDiskOptions> {
  const cache = await caches.open(FILE_CACHE_NAME);
  const fileContents: FileContents = new Map();
  for (const request of await cache.keys()) {
    const path = new URL(request.url).searchParams.get("path");
    const response = await cache.match(request);
    if (path && response) fileContents.set(path, new Uint8Array(await response.arrayBuffer()));
  }

  return {
    fileContents,
    async onFileChange(path, bytes) {
      const url = FILE_URL_PREFIX + encodeURIComponent(path);
      await (bytes ? cache.put(url, new Response(new Uint8Array(bytes))) : cache.delete(url));
    },
  };
}
