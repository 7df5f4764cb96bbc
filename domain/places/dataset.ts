export const OSM_CREDIT = { credit: '© OpenStreetMap contributors', licence: 'ODbL-1.0' };

export interface Credit {
  credit: string;
  licence: string | null;
  /** The imported files that it covers. None for what every server has, such as the world's towns. */
  files: string[];
}

/** An imported OpenStreetMap extract. */
export interface Region {
  name: string;
  /** Around its paths and roads. Whether one spot has data is told by `covered` in a page of paths. */
  bounds: { west: number; south: number; east: number; north: number };
  dataDate: string | null;
  sample: boolean;
}

/** What `GET /api/map-data` answers. */
export interface MapData {
  /** Changes with each import or removal, so that copies can be refreshed. */
  revision: number;
  regions: Region[];
  credits: Credit[];
}
