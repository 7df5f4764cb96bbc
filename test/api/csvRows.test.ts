import { expect, test } from 'vitest';
import { readRows } from '../../backend/src/importer/csv/readRows';
import { scratchFiles } from '../support/scratchFiles';

const LAYOUT = {
  headings: { name: ['Name', 'Nom'], cost: ['Cost', 'Coût'], note: ['Note'] },
  required: ['name', 'cost'],
  maxRows: 3,
};
const write = scratchFiles();

async function read(text: string | Buffer, layout: any = LAYOUT) {
  const all = [];
  for await (const rows of readRows(write('sample.csv', text), layout)) all.push(...rows);
  return all;
}

test.each([
  ['commas', 'name,cost\nÉclair,"1,5"\n', 2],
  ['semicolons and a byte-order mark', '\ufeff"Nom";Coût (€)\r\nÉclair;1,5\r\n', 2],
  ['tabs, another order and capitals', 'COST\tNAME\r1,5\t Éclair ', 2],
  ['a title and empty rows', 'Soins, 2026, tous, chevaux;\n;\n\nnom;cout\n;\nÉclair;1,5\n;\n', 6],
  ['an empty first column and repeated headings', ';nom;cout;\n;Éclair;1,5;\n;nom;cout;\n', 2],
])('reads a file with %s', async (_form, text, line) => {
  expect(await read(text)).toEqual([{ line, cells: { name: 'Éclair', cost: '1,5', note: '' } }]);
});

test('numbers rows as a spreadsheet does, wherever the pieces of a long file end', async () => {
  // Rows of 23 bytes, so that a piece ends at each place in a row.
  const count = 70_000;
  const rows = await read(`name,cost,note\r\n${'Écl,1,"two\r\nlines",,\r\n'.repeat(count)}`, {
    ...LAYOUT,
    maxRows: count,
  }).then((all) => all.map(({ line, cells }, index) => `${line - index} ${cells.name} ${cells.note}`));
  expect([rows.length, ...new Set(rows)]).toEqual([count, '2 Écl two\nlines']);
});

test.each([
  [Buffer.from('name,cost\nÉclair,1', 'latin1'), /CSV UTF-8/],
  [Buffer.from('\ufeffname,cost\na,1', 'utf16le'), /CSV UTF-8/],
  ['name,cost\na,1,5\n', /line 2: .*more cells/],
  ['name,cost\n"a,1\nb,2\n', /line 2: A quotation mark/],
  ['name,cost,note\na,1', /line 2: .*seems cut/],
  ['', /Name \/ Nom, Cost \/ Coût/],
  ['name,note\na,b', /headings: Cost \/ Coût\./],
  ['name,cost,Cost\na,1,2', /Two columns/],
  [`name,cost${'\na,1'.repeat(4)}`, /more than 3 rows/],
])('refuses a whole file with its reason (%#)', async (text, reason) => {
  await expect(read(text)).rejects.toThrow(reason);
});
