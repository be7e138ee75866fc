export interface PdfService {
  /**
   * Prints self-contained HTML on A4 with 15 mm margins and gives the new
   * temporary file's path. The service sets size and margins, so the HTML has
   * no `@page` rule. Rejects if the result has another number of pages.
   */
  print(html: string, pageCount: number): Promise<string>;
}

/** A file under `tempDir` that already has the name the receiver should see. */
export interface OutgoingFile {
  path: string;
  mimeType: string;
  subject: string;
}

export interface ShareService {
  /** Opens the share sheet. Resolves also when dismissed, and proves no delivery. */
  send(file: OutgoingFile): Promise<void>;
  /** Opens the system's save dialog. Only `saved` means that a copy exists. */
  save(file: OutgoingFile): Promise<'saved' | 'cancelled'>;
  /** Hands a `tel:` or `mailto:` address to the app that takes it. */
  openLink(url: string): Promise<void>;
}
