export type SqlValue = string | number | null;
export type Statement = [sql: string, ...values: SqlValue[]];

export interface Database {
  read<Row>(sql: string, ...values: SqlValue[]): Promise<Row[]>;
  /** Runs the statements in one transaction, and resolves once it is on disk. */
  write(statements: Statement[]): Promise<void>;
}

export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Paths are relative, because the app's folder moves when iOS updates it. */
export interface Files {
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array>;
  /** An address that an image can show, or null when there is no such file. */
  uri(path: string): Promise<string | null>;
  /** The file as FormData takes it. */
  uploadPart(path: string): Promise<Blob>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
}
