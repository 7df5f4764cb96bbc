import { randomUUID } from 'node:crypto';
import { careFor, routineId, suggestedInterval } from '@licol/domain/care/routine';
import { TRADE_FOR } from '@licol/domain/care/practitioner';
import { usualPractitionerId } from '@licol/domain/care/usualPractitioner';
import { DAY, toInstant } from '@licol/domain/common/time';
import { parseRecord } from '@licol/domain/records/collections';
import { writeAsOwner } from '../../backend/src/models/recordChanges';
import { saveRecords } from '../../backend/src/models/records';

/** 09:00 on a Wednesday in Paris. */
export const YARD_NOW = '2027-03-10T08:00:00.000Z';

const HORSES = [
  { name: 'Comète', sex: 'mare', breed: 'Selle Français', colour: 'Bay', birthDate: '2015-04-01' },
  { name: 'Nougat', sex: 'gelding', breed: 'Connemara', birthYear: 2001, allergies: 'Penicillin' },
  { name: 'Ulysse', sex: 'gelding', breed: 'Mérens', birthYear: 2018 },
];
const PRACTITIONERS = [
  { name: 'Dr Le Gall', trade: 'vet', phone: '02 61 91 00 01', email: 'vet@sample.example' },
  { name: 'Yann Morvan', trade: 'farrier', phone: '+33 6 39 98 00 02' },
];
/** How many days ago each routine was last done: the farrier is three days late, and the rest is fine. */
const LAST_DONE = { farrier: 45, deworming: 60, dentist: 200, influenza: 100, tetanus: 300 };

/** An invented yard, as records by collection. Further events are spread over the five years before. */
export function sampleYard({ horses: horseCount = 3, events: eventCount = 0 } = {}) {
  const kinds = Object.keys(LAST_DONE) as any[];
  const horses = Array.from({ length: horseCount }, (_, index) => ({
    id: randomUUID(),
    ...(HORSES[index] ?? { ...HORSES[index % 3], name: `Sample ${index + 1}` }),
  }));
  const practitioners = PRACTITIONERS.map((each) => ({ id: randomUUID(), ...each }));
  const usualPractitioners = horses.flatMap(({ id: horseId }) =>
    practitioners.map(({ id, trade }: any) => ({
      id: usualPractitionerId(horseId, trade),
      horseId,
      trade,
      practitionerId: id,
    })),
  );
  const routines = horses.flatMap(({ id: horseId }) =>
    kinds.map((kind) => ({
      id: routineId(horseId, kind),
      horseId,
      kind,
      startedOn: '2022-01-01',
      ...suggestedInterval(kind),
    })),
  );
  const careEvents = Array.from({ length: Math.max(eventCount, routines.length) }, (_, index) => {
    const { horseId, kind } = routines[index % routines.length];
    const care = careFor(kind);
    const practitioner = practitioners.find(({ trade }) => trade === TRADE_FOR[care.type]);
    // Past the first three, horses have their own dates, so that a large yard has a long agenda.
    const earlier =
      index < routines.length
        ? Math.max(0, Math.floor(index / kinds.length) - 2)
        : Math.ceil((index / eventCount) * 5 * 365);
    return {
      id: randomUUID(),
      ...care,
      horseId,
      status: 'done',
      scheduledAt: toInstant(Date.parse(YARD_NOW) - (LAST_DONE[kind] + earlier) * DAY),
      practitionerId: practitioner?.id,
      practitionerName: practitioner?.name,
      cost: 30 + (index % 9) * 7.5,
      notes: index % 4 === 0 ? `Sample note ${index}: léger abcès à l’antérieur gauche` : null,
    };
  });
  return { horses, practitioners, usualPractitioners, routines, careEvents };
}

/** Puts records straight into an account, far faster than a request for each. */
function storeRecords(db, ownerId: string, recordsByCollection: Record<string, any[]>) {
  return writeAsOwner(db, ownerId, async (write) => {
    for (const [name, records] of Object.entries(recordsByCollection) as any) {
      await saveRecords(
        write,
        name,
        records.map((record) => ({ ...parseRecord(name, record), id: record.id ?? randomUUID() })),
      );
    }
  });
}

export async function signUpWithYard(server, yard = sampleYard()) {
  const rider = await server.signUp();
  await storeRecords(server.services.db, rider.user.id, yard);
  return { ...rider, yard };
}
