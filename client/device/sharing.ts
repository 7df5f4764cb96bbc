export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
