import type { Day } from '@licol/domain/common/time';
import type { history } from '../locales/en/history';
import { markup, type Content } from './html';
import { printStyle } from './printStyle';
import type { Wording } from '../utils/history/wording';

export interface Author extends Wording {
  owner: string;
  today: Day;
}

interface Frame {
  label: string;
  title: string;
  subtitle: string;
  photo?: string | null;
  footnote: string;
}

export function page({ t, format, owner, today }: Author, frame: Frame, ...body: Content[]): string {
  const { label, title, subtitle, photo, footnote } = frame;
  const fullTitle = `${title} · ${label}`;
  return markup`<!doctype html>
<html lang="${format.language}">
<head>
  <meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${fullTitle}</title><style>${{ markup: printStyle(fullTitle) }}</style>
</head>
<body>
  <header>
    ${photo && markup`<img src="${photo}" alt="">`}
    <div><p class="label">${label}</p><h1>${title}</h1><p>${subtitle}</p></div>
    <aside><b>Licol</b>${owner}<br>${t('print.printedOn', { day: format.day(today) })}</aside>
  </header>
  ${body}
  <footer>${footnote}</footer>
</body>
</html>`.markup;
}

/** Left out when it has no content. */
export const section = (title: string, content: Content) => content && markup`<h2>${title}</h2>${content}`;

export const paragraph = (text: string | null | undefined) => text && markup`<p class="text">${text}</p>`;

export const withDetail = (main: Content, detail: Content) => [
  main,
  detail && markup`<small>${detail}</small>`,
];

export const facts = (pairs: [label: string, value: Content][]) =>
  markup`<dl>${pairs.map(([label, value]) => value && markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`;

type Column<Row> = [heading: keyof typeof history.columns, percent: number, cell: (row: Row) => Content];

export function table<Row>({ t }: Wording, rows: readonly Row[], columns: Column<Row>[]) {
  const headings = columns.map(
    ([heading, percent]) => markup`<th style="width: ${String(percent)}%">${t(`columns.${heading}`)}</th>`,
  );
  const lines = rows.map(
    (row) => markup`<tr>${columns.map(([, , cell]) => markup`<td>${cell(row)}</td>`)}</tr>`,
  );
  return rows.length > 0 && markup`<table><thead><tr>${headings}</tr></thead><tbody>${lines}</tbody></table>`;
}
