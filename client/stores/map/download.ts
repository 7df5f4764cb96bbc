/** What a row of the map's tables belongs to: a kept area, or what was only browsed. */
export interface Download {
  areaId: string;
  /** When it began. */
  stamp: number;
}

export const BROWSED = '';
