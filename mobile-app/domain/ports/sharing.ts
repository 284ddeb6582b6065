export interface TextFile {
  /** With its extension. Characters that a file system forbids are replaced. */
  name: string;
  mimeType: string;
  text: string;
}

/** Opens the share sheet. Dismissing it is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}
