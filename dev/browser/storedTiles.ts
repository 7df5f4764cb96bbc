import { TILE_PIXELS } from '@licol/domain/common/mercator';
import { GridLayer, type Coords, type DoneCallback, type GridLayerOptions } from 'leaflet';
import { files } from './files';

/** As far as react-native-maps looks for a tile to enlarge. */
const MOST_ZOOMS_UP = 3;

export class StoredTiles extends GridLayer {
  constructor(
    private readonly folder: string,
    options: GridLayerOptions,
  ) {
    super(options);
  }

  protected override createTile(tile: Coords, done: DoneCallback) {
    const canvas = document.createElement('canvas');
    void this.draw(tile, canvas).finally(() => done(undefined, canvas));
    return canvas;
  }

  private async draw({ z, x, y }: Coords, canvas: HTMLCanvasElement) {
    for (let up = 0; up <= MOST_ZOOMS_UP; up++) {
      const bytes = await files.read(`${this.folder}/${z - up}/${x >> up}/${y >> up}`).catch(() => null);
      if (!bytes) continue;
      const side = TILE_PIXELS >> up;
      const [left, top] = [(x * side) % TILE_PIXELS, (y * side) % TILE_PIXELS];
      const part = await createImageBitmap(new Blob([new Uint8Array(bytes)]), left, top, side, side);
      canvas.width = canvas.height = side;
      return canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(part);
    }
  }
}
