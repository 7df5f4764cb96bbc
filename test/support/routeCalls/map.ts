import { SAMPLE_YARD } from '../../../dev/standIns/samplePosition';
import { ANYONE } from './answers';

export async function mapCalls() {
  return {
    calls: [
      ['GET /tiles/:z/:x/:y.png', ANYONE, { params: { z: 3, x: 4, y: 2 } }],
      ['GET /api/loops', ANYONE, { query: { ...SAMPLE_YARD, distance: 5000, mode: 'horse' } }],
      ['GET /api/routes', ANYONE, { query: { points: '2,46;2.01,46', straight: '1' } }],
      ['GET /squares/:x/:y', ANYONE, { params: { x: 2070, y: 1457 } }],
    ],
    removals: [],
  };
}
