import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { DocumentPicker } from "@/domain/ports/document-picker";

export function createExpoDocumentPicker(): DocumentPicker {
  return {
    async pickFile() {
      // Neither platform registers a MIME type for GPX, so a type filter would disable those files.
      const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;

      const file = new File(asset.uri);
      return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
    },
  };
}
