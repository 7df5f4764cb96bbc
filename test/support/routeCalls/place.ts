import { SAMPLE_YARD } from '../../../dev/standIns/samplePosition';
import { YARD } from '../rides';
import { ANYONE } from './answers';

export async function placeCalls() {
  return {
    calls: [
      ['GET /api/places', ANYONE, { query: { ...SAMPLE_YARD, category: 'vet', radius: 9000, limit: 5 } }],
      ['GET /api/places', ANYONE, { query: { ...SAMPLE_YARD, category: 'paths', radius: 2000, limit: 5 } }],
      ['GET /api/places/search', ANYONE, { query: { q: 'st malo', ...SAMPLE_YARD } }],
      ['GET /api/map-data', ANYONE],
      ['GET /api/shared-notes', ANYONE, { query: { ...YARD, radius: 9000 } }],
    ],
    removals: [],
  };
}
