import type { ReactNode } from 'react';

export interface PickedFile {
  name: string;
  mimeType: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** Null means that the rider cancelled. */
export interface Pickers {
  photo(source: 'camera' | 'library'): Promise<PickedFile | 'denied' | null>;
  document(mimeTypes: string[]): Promise<PickedFile | null>;
}

/** Wraps the look of a field, and opens the system's picker when it is tapped. */
export interface DateInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty when not set. */
  value: string;
  onChange(value: string): void;
  minimumDay?: string;
  maximumDay?: string;
  children: ReactNode;
}
