export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Sharing {
  /** Browsers have no share sheet, so there the text is copied. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  shareFile(file: SharedFile): Promise<void>;
}
