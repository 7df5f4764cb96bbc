/** Where a download is put: under a kept area, or with what was only browsed. */
export interface Shelf {
  areaId: string;
  stamp: number;
}

export const BROWSED = '';
