import { careOfKind, scheduleAt } from '@licol/domain/care/careEvent';
import { TRADE_FOR } from '@licol/domain/care/practitioner';
import { PREGNANCY_STEPS, stepIdParts } from '@licol/domain/care/pregnancy';
import { careFor, routineId, suggestedInterval, type RoutineKind } from '@licol/domain/care/routine';
import { usualPractitionerId } from '@licol/domain/care/usualPractitioner';
import { derivedId } from '@licol/domain/common/derivedId';
import { addToDay, dayOf, momentAt, toInstant } from '@licol/domain/common/time';
import type { ApiCaller } from './apiCaller';

const ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
const dayAgo = (days: number) => addToDay(dayOf(Date.now(), ZONE), { days: -days });
const timeAgo = (days: number, time = '10:00') => toInstant(momentAt(dayAgo(days), time, ZONE));

// These numbers are in ranges that France keeps for fiction.
const PRACTITIONERS = [
  { trade: 'vet', name: 'Sample vet clinic', phone: '02 61 91 00 01' },
  { trade: 'farrier', name: 'Sample forge', phone: '06 39 98 00 02' },
] as const;

const COSTS: Partial<Record<RoutineKind, number>> = {
  farrier: 85,
  dentist: 70,
  osteopath: 90,
  influenza: 58,
  tetanus: 32,
  deworming: 24.5,
};
const SHOEINGS = [339, 297, 255, 213, 171, 129, 87, 45];

/** `care` holds how many days ago each routine was done. */
const HORSES = [
  {
    horse: {
      name: 'Comète',
      sex: 'mare',
      breed: 'Selle Français',
      colour: 'Bay',
      birthDate: '2015-04-01',
      heightCm: 168,
      microchipNumber: '250259600123456',
    },
    kilos: 560,
    care: {
      farrier: SHOEINGS,
      influenza: [440, 405, 255, 80],
      tetanus: [255],
      dentist: [200],
      osteopath: [140],
      deworming: [250, 70],
    },
  },
  {
    horse: { name: 'Ulysse', sex: 'gelding', breed: 'Mérens', colour: 'Black', birthYear: 2018 },
    kilos: 490,
    care: { farrier: SHOEINGS, influenza: [255], tetanus: [255], dentist: [360], deworming: [250, 70] },
  },
  {
    horse: {
      name: 'Nougat',
      sex: 'gelding',
      breed: 'Connemara',
      colour: 'Grey',
      birthYear: 2001,
      allergies: 'Penicillin',
    },
    kilos: 395,
    care: { farrier: [150, 100, 55, 12], influenza: [255], dentist: [200], deworming: [355, 175] },
  },
  {
    horse: { name: 'Hermine', sex: 'mare', breed: 'Breton', colour: 'Chestnut', birthYear: 2017 },
    kilos: 720,
    care: { farrier: [55, 12], influenza: [255], tetanus: [255], deworming: [250, 70] },
  },
];

/** Covered 100 days ago and scanned three times since. */
async function addPregnancy(create: ApiCaller['create'], horseId: string) {
  const allDay = (day: string) => ({
    ...scheduleAt(day, null, ZONE),
    horseId,
    status: day < dayAgo(0) ? 'done' : 'planned',
  });
  const coveringId = await create('care-events', { ...careOfKind('covering'), ...allDay(dayAgo(100)) });
  for (const { key, care, after } of PREGNANCY_STEPS) {
    const step = { ...care, ...allDay(addToDay(dayAgo(100), after)), coveringId };
    await create('care-events', step, derivedId(...stepIdParts(coveringId, key)));
  }
}

async function addAbscess(create: ApiCaller['create'], horseId: string) {
  const episodeId = await create('episodes', {
    horseId,
    title: 'Abscess, left fore',
    startedOn: dayAgo(34),
    endedOn: dayAgo(25),
  });
  const visit = { type: 'vet', title: 'Lameness', status: 'done', scheduledAt: timeAgo(33), cost: 120 };
  await create('care-events', { ...visit, horseId, episodeId });
  await create('journal-entries', {
    horseId,
    episodeId,
    notedAt: timeAgo(30),
    notes: 'Sample note: sound at walk.',
  });
}

/** One horse that competes, one that hacks out, an old one on a daily tablet and a mare in foal, with a year of invented care. */
export async function addSampleHorses({ create }: ApiCaller) {
  const book = await Promise.all(
    PRACTITIONERS.map(async (each) => ({ ...each, id: await create('practitioners', each) })),
  );
  const horseIds: string[] = [];

  for (const { horse, kilos, care } of HORSES) {
    const horseId = await create('horses', { ...horse, notes: 'A sample horse.' });
    horseIds.push(horseId);
    for (const { id, trade } of book) {
      await create(
        'usual-practitioners',
        { horseId, trade, practitionerId: id },
        usualPractitionerId(horseId, trade),
      );
    }
    for (const [kind, daysAgo] of Object.entries(care) as [RoutineKind, number[]][]) {
      await create(
        'routines',
        { horseId, kind, startedOn: dayAgo(500), ...suggestedInterval(kind) },
        routineId(horseId, kind),
      );
      const by = book.find(({ trade }) => trade === TRADE_FOR[careFor(kind).type]);
      const done = {
        ...careFor(kind),
        horseId,
        status: 'done',
        cost: COSTS[kind],
        practitionerId: by?.id,
        practitionerName: by?.name,
      };
      for (const days of daysAgo)
        await create('care-events', {
          ...done,
          scheduledAt: timeAgo(days),
          visitId: derivedId(kind, String(days)),
        });
    }
    for (let month = 0; month < 12; month++) {
      const value = Math.round(kilos + 12 * Math.sin(month / 2));
      await create('measurements', { horseId, kind: 'weight', takenAt: timeAgo(5 + month * 30), value });
    }
  }

  const [competitor, hack, veteran, broodmare] = horseIds as [string, string, string, string];
  await addPregnancy(create, broodmare);
  await create('competition-profiles', { horseId: competitor, ruleSet: 'fei' });
  await create('care-events', {
    horseId: hack,
    type: 'dentist',
    scheduledAt: timeAgo(-2, '14:30'),
    reminderMinutes: 60,
  });
  await create('care-events', {
    ...careOfKind('show'),
    ...scheduleAt(dayAgo(-23), null, ZONE),
    horseId: competitor,
    title: 'Sample show jumping',
  });
  await create('care-events', {
    ...careOfKind('egg_count'),
    horseId: hack,
    status: 'done',
    scheduledAt: timeAgo(20),
    eggsPerGram: 50,
    cost: 18,
  });
  await create('routines', {
    horseId: veteran,
    kind: 'vet',
    title: 'ACTH test',
    every: 12,
    unit: 'months',
    startedOn: dayAgo(0),
    fixedOn: dayAgo(-60),
  });
  await create('treatments', {
    horseId: veteran,
    product: 'Sample tablet',
    dose: '1 tablet',
    times: ['18:00'],
    firstDay: dayAgo(120),
    trackedFrom: timeAgo(0, '00:00'),
    stock: { left: 12, countedAt: `${dayAgo(0)}T00:00`, unit: 'tablets', boxSize: 60 },
    stockPerDose: 1,
  });
  await create('rations', {
    horseId: veteran,
    firstDay: dayAgo(120),
    morning: '1 L of senior mix',
    evening: '1 L of senior mix',
    forage: 'Soaked hay',
  });
  for (const [days, value] of [
    [305, 112],
    [120, 96],
    [60, 41],
  ] as const)
    await create('measurements', {
      horseId: veteran,
      kind: 'other',
      name: 'ACTH',
      unit: 'pg/ml',
      takenAt: timeAgo(days),
      value,
    });
  await create('expenses', {
    horseId: competitor,
    category: 'board',
    amount: 320,
    day: dayAgo(340),
    repeat: 'monthly',
  });
  await addAbscess(create, competitor);
  return { veteran };
}
