import { createDrawer } from './drawer';
import { parseFeature } from './osmiumOutput';

const { draw, finish } = createDrawer();

export default (lines: string[] | 'finish') =>
  lines === 'finish' ? finish() : draw(lines.map(parseFeature));
