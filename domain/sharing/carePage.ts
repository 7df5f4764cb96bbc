import { sortBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { dayOfEvent, timeOfEvent } from '../care/careEvent';
import { isKept, keptIds, type Horse } from '../care/horse';
import { bookedCare } from '../care/log';
import { spacedPhone } from '../common/phone';
import { fold } from '../common/text';
import { addToDay, dayOf, momentAt, toInstant } from '../common/time';
import { doseStatus, isGivenWhenNeeded, replacedDose, type DoseSlot } from '../health/doses';
import { RATION_PARTS, rationOn } from '../health/ration';
import { yardDosesOn } from '../health/rounds';
import { GRACE, routeOf, stepOn, withSteps, type Step, type Treatment } from '../health/steps';
import type { CollectionName, RecordOf } from '../records/collections';
import type { CareLinkTerms } from './careLink';

const NOTES_SHOWN = 5;

type Listed<Name extends CollectionName> = { [Each in Name]: readonly RecordOf<Each>[] };

/** Those of the link's horses. */
export type CarePageRecords = Listed<
  | 'horses'
  | 'treatments'
  | 'treatmentSteps'
  | 'doses'
  | 'rations'
  | 'careEvents'
  | 'journalEntries'
  | 'stableSheets'
  | 'usualPractitioners'
>;

type Link = CareLinkTerms & { id: string; ownerName: string };

export const horsesOfLink = ({ horses }: CarePageRecords, { firstDay, zone }: CareLinkTerms, now: number) =>
  dayOf(now, zone) < firstDay ? [] : sortBy(horses.filter(isKept), [({ name }) => fold(name)]);

const keptTreatments = ({ horses, treatments, treatmentSteps }: CarePageRecords) => {
  const kept = keptIds(horses);
  return withSteps(
    sortBy(
      treatments.filter(({ horseId }) => kept.has(horseId)),
      ['product', 'id'],
    ),
    treatmentSteps,
  );
};

/** Today and yesterday, so that last night's dose can be ticked after midnight. None before the link's first day. */
export function daysToTick({ firstDay, zone }: CareLinkTerms, now: number) {
  const today = dayOf(now, zone);
  return [addToDay(today, { days: -1 }), today].filter((day) => day >= firstDay);
}

export function dosesToTick(records: CarePageRecords, link: CareLinkTerms, now: number) {
  const treatments = keptTreatments(records);
  return daysToTick(link, now).flatMap((day) => yardDosesOn(treatments, day, records.doses));
}

const medicineOf = (treatment: Treatment, { dose }: Step) => ({
  product: treatment.product,
  dose,
  route: routeOf(treatment),
  notes: treatment.notes,
});

const pageDose = (slot: DoseSlot, link: Link, now: number) => ({
  ...medicineOf(slot.treatment, slot.step),
  treatmentId: slot.treatment.id,
  day: slot.day,
  time: slot.time,
  replaces: replacedDose(slot),
  status: doseStatus(slot, now, link.zone),
  givenBy: sortBy(
    slot.ticks.filter(({ state }) => state === 'given'),
    ['markedAt'],
  ).map((tick) => ({
    name: tick.doneByName ?? null,
    at: tick.markedAt,
    isOwn: tick.doneBy === link.id,
  })),
});

/** All that a link shows. Every field is named here, so that nothing added to a record reaches the page by itself. */
export function carePageOf(records: CarePageRecords, link: Link, now: number) {
  const { name, ownerName, firstDay, lastDay, zone } = link;
  const today = dayOf(now, zone);
  const doses = dosesToTick(records, link, now).filter(
    ({ day, time }) => day === today || now < momentAt(day, time, zone) + GRACE,
  );
  const whenNeeded = keptTreatments(records).filter((treatment) => isGivenWhenNeeded(treatment, today));
  const visits = bookedCare(records.careEvents, records.horses).filter(
    (event) => dayOfEvent(event, zone) === today,
  );
  const notes = records.journalEntries.filter(({ doneBy }) => doneBy === link.id);

  function pageHorse(horse: Horse) {
    const isIts = ({ horseId }: { horseId: string }) => horseId === horse.id;
    const sheet = records.stableSheets.find(isIts);
    const ration = rationOn(records.rations.filter(isIts), today);
    const usual = records.usualPractitioners.filter(isIts);
    const contacts = [
      { who: 'owner' as const, name: ownerName, phone: sheet?.phone },
      ...(['vet', 'farrier'] as const).map((who) => ({ who, ...usual.find(({ trade }) => trade === who) })),
    ];
    return {
      ...pick(horse, ['id', 'name', 'colour', 'allergies']),
      instructions: sheet?.instructions ?? null,
      ration: ration ? pick(ration, RATION_PARTS) : null,
      doses: doses.filter(({ treatment }) => isIts(treatment)).map((slot) => pageDose(slot, link, now)),
      whenNeeded: whenNeeded
        .filter(isIts)
        .map((treatment) => medicineOf(treatment, stepOn(treatment, today))),
      visits: sortBy(visits.filter(isIts), ['scheduledAt']).map((event) => ({
        ...pick(event, ['type', 'subtype', 'title', 'practitionerName']),
        time: timeOfEvent(event, zone),
      })),
      contacts: contacts.flatMap((each) =>
        each.phone ? { who: each.who, name: each.name, phone: spacedPhone(each.phone) } : [],
      ),
      notes: sortBy(notes.filter(isIts), ['notedAt'])
        .slice(-NOTES_SHOWN)
        .map((note) => pick(note, ['notedAt', 'notes'])),
    };
  }

  const horses = horsesOfLink(records, link, now).map(pageHorse);
  return { name, ownerName, firstDay, lastDay, zone, today, readAt: toInstant(now), horses };
}

export type CarePage = ReturnType<typeof carePageOf>;
export type PageHorse = CarePage['horses'][number];
export type PageDose = PageHorse['doses'][number];
