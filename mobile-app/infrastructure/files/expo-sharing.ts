import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Sharing } from "@/domain/ports/sharing";

const FORBIDDEN_FILE_NAME_CHARACTERS = /[\\/:*?"<>|\p{Cc}]|^\./gu;

export function createExpoSharing(): Sharing {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    async shareFile({ name, mimeType, text }) {
      // The file is left to the system's cache cleanup: the receiving app may read it after the sheet has closed.
      const file = new File(Paths.cache, "shared", name.replace(FORBIDDEN_FILE_NAME_CHARACTERS, "_"));
      file.create({ intermediates: true, overwrite: true });
      await file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
