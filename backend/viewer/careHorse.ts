import { careName } from '@licol/domain/care/names';
import { localTime } from '@licol/domain/common/time';
import { ROUTE_NAMES } from '@licol/domain/health/names';
import { RATION_PARTS } from '@licol/domain/health/ration';
import type { CarePage, PageDose, PageHorse } from '@licol/domain/sharing/carePage';
import { compact } from 'es-toolkit/array';
import { momentWords, words } from './careTexts';
import { language, tag, type Child } from './page';

/** What became of the last tap on a dose, for as long as the server's page does not show it. */
export interface Attempt {
  dose: PageDose;
  horseId: string;
  isGiven: boolean;
  fault?: string;
}

interface Ticking {
  attempts: ReadonlyMap<string, Attempt>;
  onTick(attempt: Attempt): void;
}

export const doseId = ({ treatmentId, day, time }: PageDose) => `${treatmentId}-${day}-${time}`;
export const isTickedHere = ({ givenBy }: PageDose) => givenBy.some(({ isOwn }) => isOwn);

const dotted = (...parts: (string | false | null | undefined)[]) => compact(parts).join(' · ');
const line = (text: string | null | undefined, look = '') => !!text && tag('span', look, text);
const lines = (...children: Child[]) => tag('span', 'lines', ...children);

function part(title: string, children: Child[]) {
  return children.some(Boolean) && tag('div', 'part', tag('h3', 'label', title), ...children);
}

export function faultNotice(text?: string | false) {
  const notice = Object.assign(tag('p', 'notice fault', text), { hidden: !text });
  notice.setAttribute('role', 'alert');
  return notice;
}

const medicineLines = ({ product, dose, route, notes }: PageHorse['whenNeeded'][number]) => [
  tag('strong', '', product),
  line(dotted(dose, route && ROUTE_NAMES[language][route])),
  line(notes, 'hint'),
];

function doseRow(dose: PageDose, horseId: string, { today, zone }: CarePage, { attempts, onTick }: Ticking) {
  const attempt = attempts.get(doseId(dose));
  const status = attempt && !attempt.fault ? 'saving' : dose.status;
  const row = tag(
    'button',
    `row ${status}`,
    tag('span', 'tick'),
    lines(
      line(dotted(dose.day < today && words.yesterday, dose.time, words.statuses[status]), 'label'),
      ...medicineLines(dose),
      line(dose.replaces && words.replaces(dose.replaces), 'caption'),
      ...dose.givenBy.map(({ name, at }) =>
        line(name && at && words.tickedBy(name, localTime(at, zone).time), 'caption'),
      ),
    ),
  );
  const isSettledByOthers = ['given', 'skipped'].includes(dose.status) && !isTickedHere(dose);
  row.id = doseId(dose);
  // Whoever gave it with no signal must still be able to say so.
  row.disabled = isSettledByOthers && !attempt;
  row.setAttribute('role', 'checkbox');
  row.setAttribute('aria-checked', String(dose.status === 'given'));
  // The second of two quick taps would take the tick back.
  row.addEventListener(
    'click',
    ({ detail: taps }) =>
      taps < 2 && status !== 'saving' && onTick({ dose, horseId, isGiven: !isTickedHere(dose) }),
  );
  return [
    row,
    faultNotice(attempt?.fault),
    faultNotice(!!dose.dose && dose.givenBy.length > 1 && words.doubled),
  ];
}

function contactRow({ who, name, phone }: PageHorse['contacts'][number]) {
  const row = tag(
    'a',
    'row',
    lines(line(words.who[who], 'label'), line(name, 'caption'), line(phone)),
    line(words.call, 'button'),
  );
  return Object.assign(row, { href: `tel:${phone.replace(/[^\d+]/g, '')}` });
}

/** One horse's day. */
export function horseParts(horse: PageHorse, page: CarePage, ticking: Ticking) {
  const { ration, doses } = horse;
  const withdrawn = [...ticking.attempts].filter(
    ([id, { horseId, fault }]) => fault && horseId === horse.id && !doses.some((dose) => doseId(dose) === id),
  );
  return compact([
    tag('div', '', tag('h2', '', horse.name), line(horse.colour, 'hint')),
    !!horse.allergies && tag('p', 'notice', words.warning(horse.allergies)),
    part(words.doses, [
      ...doses.flatMap((dose) => doseRow(dose, horse.id, page, ticking)),
      ...withdrawn.map(([, { dose }]) =>
        faultNotice(`${dotted(dose.time, dose.product)}. ${words.withdrawn}`),
      ),
      doses.length === 0 && line(words.noDoses),
    ]),
    part(
      words.ration,
      RATION_PARTS.map(
        (each) => ration?.[each] && lines(line(words.rationParts[each], 'caption'), line(ration[each])),
      ),
    ),
    part(words.instructions, [line(horse.instructions, 'lines')]),
    part(
      words.whenNeeded,
      horse.whenNeeded.map((each) => lines(...medicineLines(each))),
    ),
    part(
      words.visits,
      horse.visits.map((visit) =>
        lines(line(dotted(visit.time, careName(visit, language)), 'caption'), line(visit.practitionerName)),
      ),
    ),
    part(words.contacts, horse.contacts.map(contactRow)),
    part(
      words.sentNotes,
      horse.notes.map(({ notedAt, notes }) =>
        lines(line(momentWords(notedAt, page.zone), 'hint'), line(notes)),
      ),
    ),
  ]);
}
