export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string;
  encoding?: 'utf8' | 'base64';
}

export interface PickedFile {
  bytes: number;
  text(): Promise<string>;
}

export interface Files {
  /** Resolves when the share sheet closes, which does not mean that the file was saved. */
  share(file: OutgoingFile): Promise<void>;
  /** Undefined if the person cancels. */
  pick(): Promise<PickedFile | undefined>;
  /** Deletes the copies that sharing left behind. */
  clear(): Promise<void>;
}
