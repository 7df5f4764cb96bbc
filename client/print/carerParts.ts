import { dayOfEvent, timeOfEvent, type CareEvent } from '@licol/domain/care/careEvent';
import { isKept } from '@licol/domain/care/horse';
import { bookedCare } from '@licol/domain/care/log';
import { careName } from '@licol/domain/care/names';
import { spacedPhone } from '@licol/domain/common/phone';
import type { Day } from '@licol/domain/common/time';
import { phaseOn } from '@licol/domain/health/doses';
import { stepsFrom } from '@licol/domain/health/steps';
import { compact, uniq, uniqBy } from 'es-toolkit/array';
import type { HorseFile } from '../stores/health/horseFile';
import { dotted } from '../utils/dotted';
import type { CareAuthor } from './horsePage';
import { markup, type Content } from './html';
import { facts, section, withDetail } from './page';

export const LINE_TO_FILL = markup`<span class="blank"></span>`;

/** When the horses do not all have the same vet or farrier, each says whose they are. */
export function whoToCall(
  files: HorseFile[],
  ownerPhone: string | null | undefined,
  { t, owner }: CareAuthor,
) {
  const line = (phone: string | null | undefined, name?: string) =>
    withDetail(phone ? spacedPhone(phone) : LINE_TO_FILL, name);
  const practitioners = (['vet', 'farrier'] as const).flatMap((trade) => {
    const lines = uniq(compact(files.map((file) => file[trade]))).map((practitioner) => {
      const horses = files.filter((file) => file[trade] === practitioner).map(({ horse }) => horse.name);
      return line(
        practitioner.phone,
        dotted(practitioner.name, horses.length < files.length && horses.join(', ')),
      );
    });
    return (lines.length > 0 ? lines : [line(null)]).map((each): [string, Content] => [
      t(`care:trades.${trade}`),
      each,
    ]);
  });
  const owners = uniqBy(files, ({ ownerName }) => ownerName).map(
    ({ ownerName, sheet }): [string, Content] => [
      t('stableSheet.owner'),
      ownerName ? line(sheet?.phone, ownerName) : line(ownerPhone, owner),
    ],
  );
  const contacts = facts([...owners, ...practitioners]);
  return section(t('stableSheet.contacts'), markup`<div class="contacts">${contacts}</div>`);
}

/** Each step that still asks for something from a day on. */
export const stepsToGive = ({ horse, treatments }: HorseFile, from: Day) =>
  treatments
    .filter((treatment) => isKept(horse) && !treatment.stoppedAt && phaseOn(treatment, from) !== 'finished')
    .reverse()
    .flatMap((treatment) => stepsFrom(treatment, from).map((step) => ({ treatment, step })));

/** Soonest first. */
export const visitsFrom = ({ horse, events }: HorseFile, from: Day, zone: string) =>
  bookedCare(events, [horse])
    .filter((event) => dayOfEvent(event, zone) >= from)
    .reverse();

export const eventWords = ({ format, diseases }: CareAuthor) => ({
  day: (event: CareEvent) => format.day(dayOfEvent(event, format.zone)),
  time: (event: CareEvent) => timeOfEvent(event, format.zone),
  name: (event: CareEvent) => careName(event, format.language),
  nameAndDiseases: (event: CareEvent) => dotted(careName(event, format.language), diseases(event)),
});
