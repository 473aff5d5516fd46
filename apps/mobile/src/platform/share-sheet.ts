export interface SharedContent {
  message: string | null;
  /** The URI of a local file. */
  photoUri: string | null;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, also when the user dismisses it. */
  shareContent(content: SharedContent): Promise<void>;
}
