import { expect, test } from 'vitest';
import { readSpreadsheet } from '../../domain/common/spreadsheet';

const LAYOUT = {
  headings: { name: ['Name', 'Nom'], cost: ['Cost', 'Coût'], note: ['Note'] },
  required: ['name', 'cost'],
  maxRows: 3,
};
const read = (text: string | Buffer) => readSpreadsheet(Buffer.from(text), LAYOUT);

test.each([
  ['commas', 'name,cost\nÉclair,"1,5"\n', 2],
  ['semicolons and a byte-order mark', '\ufeff"Nom";Coût (€)\r\nÉclair;1,5\r\n', 2],
  ['tabs, another order and capitals', 'COST\tNAME\r1,5\t Éclair ', 2],
  ['a title and empty rows', 'Soins, 2026, tous, chevaux;\n;\n\nnom;cout\n;\nÉclair;1,5\n;\n', 6],
  ['an empty first column and repeated headings', ';nom;cout;\n;Éclair;1,5;\n;nom;cout;\n', 2],
])('reads a file with %s', (_form, text, line) => {
  expect(read(text).rows).toEqual([{ line, cells: { name: 'Éclair', cost: '1,5', note: '' } }]);
});

test('numbers rows as a spreadsheet does, and names the columns that it leaves out', () => {
  const { rows, ignoredHeadings } = read('name,cost,note,Paid\na,1,"two\r\nlines",yes\nb,2');
  expect(rows.map(({ line, cells }) => [line, cells.note])).toEqual([
    [2, 'two\nlines'],
    [3, ''],
  ]);
  expect(ignoredHeadings).toEqual(['Paid']);
});

test('marks a row whose cells cannot be trusted', () => {
  expect(read('name,cost\na,1,5\n').rows[0].fault).toMatch(/more cells/);
  expect(read('name,cost\n"a,1\nb,2\n').rows[0].fault).toMatch(/quotation mark/);
  expect(['name,cost,note\na,1', 'name,cost\na,1'].map((text) => read(text).endsMidRow)).toEqual([
    true,
    false,
  ]);
});

test.each([
  [Buffer.from('name,cost\nÉclair,1', 'latin1'), /CSV UTF-8/],
  [Buffer.from('\ufeffname,cost\na,1', 'utf16le'), /CSV UTF-8/],
  ['', /Name \/ Nom, Cost \/ Coût/],
  ['name,note\na,b', /headings: Cost \/ Coût\./],
  ['name,cost,Cost\na,1,2', /Two columns/],
  [`name,cost${'\na,1'.repeat(4)}`, /more than 3 rows/],
])('refuses a whole file with its reason (%#)', (text, reason) => {
  expect(() => read(text)).toThrow(reason);
});
