import { SAMPLE_YARD } from '../../../dev/standIns/samplePosition';
import { ANYONE } from './answers';

export async function mapCalls() {
  return {
    calls: [
      ['GET /tiles/:z/:x/:y.png', ANYONE, { params: { z: 3, x: 4, y: 2 } }],
      ['GET /api/loops', ANYONE, { query: { ...SAMPLE_YARD, distance: 5000, mode: 'horse' } }],
    ],
    removals: [],
  };
}
