/** `scratch` is emptied at every launch. `kept` lasts until all data is deleted. */
export type Folder = 'scratch' | 'kept';

export interface PickedFile {
  name: string;
  size: number;
  /** A copy in the scratch folder, unless the file is too large. */
  path: string;
}

/** The app's private files. Every path is a plain one that SQLite's ATTACH accepts. */
export interface Files {
  pathOf(folder: Folder, name: string): string;
  /** `null` when there is no such file. */
  size(path: string): Promise<number | null>;
  read(path: string): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Adds to the end of a file that exists. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** A missing file is no error. */
  remove(path: string): Promise<void>;
  /** Renames a file, over any that has that name. It needs no free space. */
  move(from: string, to: string): Promise<void>;
  /** The names of the files there. */
  list(folder: Folder): Promise<string[]>;
  empty(folder: Folder): Promise<void>;
  freeBytes(): Promise<number>;
  /** `null` when the user cancels. A file of over `mostBytes` is not copied. */
  pick(mostBytes?: number, mimeType?: string): Promise<PickedFile | null>;
  /** Opens the share sheet. The phone does not tell whether the file was sent. */
  share(path: string, mimeType: string): Promise<void>;
  /** Copies the file to a folder that the user picks and reads it back. False when the user cancels. */
  saveToFolder(path: string, mimeType: string): Promise<boolean>;
}

export interface OutsideFolder {
  address: string;
  name: string;
}

/** Folders outside the app that stay writable once picked, such as one on a memory card. */
export interface LastingFolders {
  /** `null` when the user cancels. */
  pick(): Promise<OutsideFolder | null>;
  /** Makes an empty file, beside any of the same name, and gives its address. Throws when the folder is gone. */
  create(folder: string, name: string, mimeType: string): Promise<string>;
  /** Copies one of the app's files into it, and reads that back. A failure leaves no file. */
  fill(address: string, path: string): Promise<void>;
  /** A missing file is no error. */
  remove(address: string): Promise<void>;
}

export interface Printer {
  /** Lays the HTML out on A4 pages in the phone's print dialog. */
  print(html: string): Promise<void>;
  /** Makes an A4 PDF in the scratch folder and opens the share sheet. */
  sharePdf(html: string, fileName: string): Promise<void>;
  /** The bundled Tamil font in base64, for embedding in the HTML. */
  tamilFont(weight: 'regular' | 'bold'): Promise<string>;
}
