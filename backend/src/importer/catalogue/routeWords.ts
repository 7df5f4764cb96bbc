import { fold } from '@licol/domain/common/text';
import type { Activity } from '@licol/domain/rides/figures';
import { MAX_DESCRIPTION, MAX_TITLE } from '@licol/domain/rides/ride';
import { upperFirst } from 'es-toolkit/string';
import { compile } from 'html-to-text';

const ACTIVITY_WORDS: [Activity, RegExp][] = [
  ['horse', /\b(equestr|equitation|cheval|horse)/],
  ['cycling', /\b(vtt|vtc|velo|cycl|bicycl|bik|mtb|gravel)/],
  ['walking', /\b(pedestre|pied|marche|rando|hik|walk|foot|run|trail\b|raquette)/],
];

const fromHtml = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 50, maxInputLength: 10 * MAX_DESCRIPTION },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
  ],
});

/** Cut to length, and without the characters that PostgreSQL cannot store. */
export const storable = (text: string, most: number) =>
  text
    .normalize()
    .slice(0, most)
    .replace(/[\0\ud800-\udfff]/gu, '')
    .trim();

/** What a source says that its route is for. Only a word for horses makes a horse route. */
export const activityOf = (said: unknown): Activity =>
  ACTIVITY_WORDS.find(([, words]) => words.test(fold(String(said))))?.[0] ?? 'unstated';

/** The first name that is long enough to be a title. */
export const titleOf = (...names: unknown[]) =>
  names
    .filter((name) => typeof name === 'string')
    .map((name) => storable(name.trim().replace(/\s+/g, ' '), MAX_TITLE))
    .find((title) => title.length >= 3);

const ACTIVITY_PREFIX = /^(?:[eé]questre|p[eé]destre|[aà] cheval|vtt)\s*(?:[-–:]\s*|(?=\S+-\d+-))/iu;
const SECTOR_PREFIX = /^(?:[ns][weo]|nord|sud|est|ouest|centre)[\s-]*\d+\s*[-–]\s*/i;

/** "Lannion-StQuayPerros" was written as a file name. */
const unsqueezed = (name: string) =>
  name
    .replaceAll('-', ' - ')
    .replace(/(?<=\p{L})(?:(de)(la)|du|(?<=d)de)(?=\p{Lu})/gu, (word, de, la) =>
      de ? ` ${de} ${la}` : ` ${word}`,
    )
    .replace(/(?<=\p{Ll})(?=[\p{Lu}\d])/gu, ' ');

/** Drops what a publisher files a route under: "Equestre - Est 2 - La Chèze" is "La Chèze". */
export function tidyTitle(title: string): string {
  const filed = title.replace(ACTIVITY_PREFIX, '');
  const name = filed === title ? title : filed.replace(SECTOR_PREFIX, '');
  const spaced = name !== filed && !filed.includes(' ') ? unsqueezed(name) : name;
  return titleOf(upperFirst(spaced.replaceAll(' - ', ' – '))) ?? title;
}

export function descriptionOf(...parts: unknown[]): string | null {
  const paragraphs = parts.filter((part) => typeof part === 'string').map((part) => fromHtml(part));
  return (
    storable(
      paragraphs
        .join('\n\n')
        .trim()
        .replace(/\n\s*\n/g, '\n\n'),
      MAX_DESCRIPTION,
    ) || null
  );
}
