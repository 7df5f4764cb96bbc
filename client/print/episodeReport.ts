import { ageOf } from '@licol/domain/care/age';
import type { Horse } from '@licol/domain/care/horse';
import { dayOf } from '@licol/domain/common/time';
import type { Episode } from '@licol/domain/history/episode';
import { newestFirst, type Entry } from '@licol/domain/history/timeline';
import { dotted } from '../utils/dotted';
import { markup } from './html';
import { facts, page, paragraph, section, table, withDetail, type Author } from './page';
import { entryWords } from '../utils/history/entryWords';

interface EpisodeFile {
  horse: Horse;
  episode: Episode;
  entries: readonly Entry[];
  /** Oldest first. */
  photos: readonly { notedAt: string; source: string }[];
}

const FIGURE_STYLE = 'display: inline-block; width: 33.3%; padding: 0 6pt 8pt 0; break-inside: avoid';
const PHOTO_STYLE =
  'display: block; max-width: 100%; max-height: 170pt; margin-bottom: 3pt; border-radius: 6pt';

const isForVet = ({ kind, record }: Entry) =>
  kind === 'paper' ? record.kind !== 'invoice' : !('status' in record && record.status === 'cancelled');

/** An episode from its first day on, for the vet. It holds no costs. */
export function episodeReport({ horse, episode, entries, photos }: EpisodeFile, author: Author) {
  const { t, format, today, episodeDay } = author;
  const age = ageOf(horse, today);
  const rows = newestFirst(entries.filter(isForVet))
    .reverse()
    .map((entry) => ({ ...entryWords(entry, author), time: !entry.allDay && format.time(entry.at) }));
  const leftOut =
    entries.filter(({ kind, record }) => kind === 'journal' && record.mediaId).length - photos.length;
  const figures = photos.map(({ notedAt, source }) => {
    const day = dayOf(notedAt, format.zone);
    return markup`<figure style="${FIGURE_STYLE}"><img src="${source}" alt="" style="${PHOTO_STYLE}"><figcaption><b>${format.day(day)}</b> ${episodeDay(episode, day)}</figcaption></figure>`;
  });

  return page(
    author,
    {
      label: horse.name,
      title: episode.title,
      subtitle: author.episodeSpan(episode),
      footnote: t('episodes.footnote'),
    },
    facts([
      [
        t('columns.horse'),
        dotted(
          t(`care:sexes.${horse.sex}`),
          age !== null && t('care:horse.years', { count: age }),
          horse.breed,
        ),
      ],
      [t('columns.microchip'), horse.microchipNumber],
      [t('care:horse.allergies'), horse.allergies],
    ]),
    section(t('episodes.summary'), paragraph(episode.notes)),
    section(t('episodes.photos'), figures.length > 0 && figures),
    leftOut > 0 && markup`<small>${t('episodes.photosLeftOut', { count: leftOut })}</small>`,
    section(
      t('episodes.course'),
      table(author, rows, [
        ['date', 20, ({ day, time }) => withDetail(format.day(day), dotted(episodeDay(episode, day), time))],
        [
          'what',
          30,
          ({ title, value, detail, warning }) => withDetail(dotted(title, value), dotted(warning, detail)),
        ],
        ['notes', 50, ({ notes }) => notes],
      ]),
    ),
  );
}
