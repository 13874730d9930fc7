/** `scratch` is emptied at every launch. `kept` lasts until all data is deleted. */
export type Folder = 'scratch' | 'kept';

export interface PickedFile {
  name: string;
  size: number;
  /** A copy in the scratch folder. */
  path: string;
}

/** The app's private files. Every path is a plain one that SQLite's ATTACH accepts. */
export interface Files {
  pathOf(folder: Folder, name: string): string;
  /** `null` when there is no such file. */
  size(path: string): Promise<number | null>;
  read(path: string): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** A missing file is no error. */
  remove(path: string): Promise<void>;
  empty(folder: Folder): Promise<void>;
  /** `null` when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Opens the share sheet. The phone does not tell whether the file was sent. */
  share(path: string, mimeType: string): Promise<void>;
  /** Copies the file to a folder that the user picks and reads it back. False when the user cancels. */
  saveToFolder(path: string, mimeType: string): Promise<boolean>;
}

export interface Printer {
  /** Lays the HTML out on A4 pages in the phone's print dialog. */
  print(html: string): Promise<void>;
  /** Makes an A4 PDF in the scratch folder and opens the share sheet. */
  sharePdf(html: string, fileName: string): Promise<void>;
  /** The bundled Tamil font in base64, for embedding in the HTML. */
  tamilFont(weight: 'regular' | 'bold'): Promise<string>;
}
