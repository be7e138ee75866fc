export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One statement a call. The caller queues calls and sends BEGIN and COMMIT itself. */
export interface SqlService {
  /** Opens the database, creating it if needed. A connection that is still open is closed first. */
  open(): Promise<void>;
  execute(sql: string, params?: readonly SqlValue[]): Promise<SqlRow[]>;
}

/** The storage engine of redux-persist. */
export interface KeyValueService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Paths are plain and absolute, with forward slashes and no `file://`. */
export interface FileService {
  /** Where records' files live. It can move between launches, so store paths relative to it. */
  readonly dataDir: string;
  /** Our own scratch folder. The system may empty it whenever the app is closed. */
  readonly tempDir: string;
  /** The address under which `<Image>` shows a file. */
  uri(path: string): string;
  /**
   * Run at launch: creates both folders, keeps `dataDir` out of cloud backups,
   * and empties `tempDir` along with what the libraries left in their caches.
   */
  prepare(): Promise<void>;
  /** Creates missing parents too. An existing folder is no error. */
  makeDir(path: string): Promise<void>;
  /** Size in bytes. Null means that there is no such file; a read error rejects. */
  size(path: string): Promise<number | null>;
  /** Names in a folder, or none if the folder does not exist. */
  list(path: string): Promise<string[]>;
  /** The whole file, or a range that must lie within it. */
  readBase64(path: string, range?: {position: number; length: number}): Promise<string>;
  readText(path: string): Promise<string>;
  /** The target of a write, move or copy must not exist, and its folder must. */
  writeBase64(path: string, base64: string): Promise<void>;
  /** Adds UTF-8 text to the end of a file, creating it if needed. */
  appendText(path: string, text: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}

/** SHA-256 as 64 lower-case hex digits. */
export interface HashService {
  /** Reads in chunks, so memory stays flat. */
  ofFile(path: string): Promise<string>;
  /** Over the text's UTF-8 bytes. */
  ofText(text: string): Promise<string>;
}

export interface ArchiveEntry {
  /** As written in the archive, unchecked: it may hold `../`. */
  path: string;
  /** The unpacked size that the archive claims. */
  size: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

export interface ArchiveService {
  /**
   * Stores without compression into a new file. A source file goes to the
   * zip's root under its own name; a source folder's contents go to the root.
   */
  zip(sources: readonly string[], target: string): Promise<void>;
  /** Rejects for a file that is not a whole zip. */
  list(path: string): Promise<ArchiveEntry[]>;
  /** Unpacks into an empty folder. */
  unzip(path: string, targetDir: string): Promise<void>;
}
