export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface Printable {
  /** The PDF's file name. */
  name: string;
  html: string;
}

/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 40 };

/** Each resolves also when the rider backs out. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Hands the file to the phone's own viewer. */
  openFile(file: SharedFile): Promise<void>;
  print(document: Printable): Promise<void>;
  sharePdf(document: Printable): Promise<void>;
}
