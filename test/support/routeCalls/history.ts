import { OK } from './answers';

export async function historyCalls() {
  return {
    calls: [
      ['POST /api/care-events/import', [401, 422, OK], { csv: 'horse,type,date\nComète,vet,2026-05-04\n' }],
    ],
    removals: [],
  };
}
