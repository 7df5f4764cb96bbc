import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, test } from 'vitest';
import { expect, openPhone } from '../support/browser';
import { sampleWorkbook } from '../support/careSheets';
import { addSampleHistory } from '../support/historySamples';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

async function openWithHistory() {
  const rider = await server.signUp();
  const { id: horseId } = await addSampleHistory(rider);
  const phone = await openPhone(server, { as: rider, now: '2026-11-20T09:00:00Z' });
  await phone.goTo('History', {});
  await expect(phone.text('27 records')).toBeVisible();
  await phone.set({ online: false });
  return { rider, horseId, phone };
}

test('with no signal, an owner searches the history, adds the board to the costs and notes a temperature', async () => {
  const { phone, horseId } = await openWithHistory();
  await phone.inspect('history');
  await phone.field('Search').fill('OEDEME abces');
  await expect(phone.text(/^1 record$/)).toBeVisible();
  await expect(phone.text('€264.90')).toBeVisible();
  await phone.field('Search').fill('sachet');
  await expect(phone.button(/^Anti-inflammatoire/)).toBeVisible();

  await phone.goTo('Costs', {});
  await expect(phone.text('€2,297.80')).toBeVisible();
  await phone.button('Add an expense').click();
  await phone.radio('Board').click();
  await phone.field('Amount').fill('320');
  await phone.radio('Monthly').click();
  await phone.field('First payment').fill('2026-01-01');
  await phone.button('Save').click();
  await phone.button(/^Board.*Monthly/).click();
  await phone.field('Amount').fill('340');
  await phone.field('New amount from').fill('2026-07-01');
  await phone.inspect('expense-form');
  await phone.button('Save').click();
  await expect(phone.button(/^Board.*€3,620.00/)).toBeVisible();
  await phone.inspect('costs');
  await phone.button(/^Farrier.*€736.00/).click();
  await expect(phone.text('8 records · Farrier · 2026')).toBeVisible();

  await phone.goTo('Measurements', { horseId, series: 'temperature' });
  await phone.button('Add a temperature').click();
  await phone.field('Temperature').fill('389');
  await phone.button('Save').click();
  await expect(phone.text('Enter a value from 30 to 45.')).toBeVisible();
  await phone.inspect('measurement-form');
  await phone.field('Temperature').fill('38,9');
  await phone.button('Save').click();
  await expect(phone.text('+1.2 °C since 21 Oct 2026')).toBeVisible();
  await phone.inspect('measurements');
  await phone.button(/^38.9/).click();
  await phone.button('Delete').click();
  await expect(phone.text('−0.4 °C since 20 Oct 2026')).toBeVisible();
});

test('papers added with no signal survive a restart, then reach the server', async () => {
  const { phone, horseId, rider } = await openWithHistory();
  const pdf = Buffer.from('%PDF-1.4 sample');
  const photo = await sharp({ create: { width: 60, height: 80, channels: 3, background: 'tan' } })
    .jpeg()
    .toBuffer();

  await phone.goTo('Papers', { horseId });
  await phone.button('Add a photo or PDF').click();
  await phone.pickFile(() => phone.button('Choose a PDF').click(), {
    name: 'Clinic 418.pdf',
    mimeType: 'application/pdf',
    buffer: pdf,
  });
  await phone.radio('Invoice').click();
  await phone.inspect('paper-form');
  await phone.button('Save').click();
  await phone.button('Add a photo or PDF').click();
  await phone.pickFile(() => phone.button('Take a photo').click(), {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: photo,
  });
  await phone.radio('Passport').click();
  await phone.button('Save').click();
  await expect(phone.button(/Invoice.*Clinic 418/)).toBeVisible();
  await phone.inspect('papers');

  await phone.reopen();
  await phone.goTo('Papers', { horseId });
  await phone.button(/^Passport/).click();
  await expect(phone.page.getByRole('img', { name: 'Passport' })).toHaveJSProperty('naturalWidth', 60);
  await phone.inspect('paper');

  await phone.set({ online: true });
  const storedPdf = async () => {
    const paper = (await rider.get('/api/papers')).body.items.find(({ format }) => format === 'pdf');
    return (await rider.get(`/api/media/${paper?.mediaId}`)).body;
  };
  await expect.poll(storedPdf).toEqual(pdf);
});

test('the three documents are made on the phone, and the stable sheet is one page', async () => {
  const { phone, horseId } = await openWithHistory();
  async function print(name: string, button) {
    const [tab] = await Promise.all([phone.page.waitForEvent('popup'), button.click()]);
    const text = await tab.locator('body:has(footer)').innerText();
    const { SCREENSHOT_DIR } = process.env;
    const pdf = await tab.pdf({
      preferCSSPageSize: true,
      path: SCREENSHOT_DIR && path.join(SCREENSHOT_DIR, `${name}.pdf`),
    });
    await tab.close();
    return { text, pages: pdf.toString('latin1').match(/\/Type \/Page\b/g).length };
  }
  const printButton = (name: string) =>
    phone.page.getByRole('group', { name }).getByRole('button', { name: 'Print' });

  await phone.goTo('Export', { horseId });
  await phone.inspect('export');
  const record = await print('health-record', printButton('Health record'));
  for (const fact of ['250259600123456', 'Pénicilline', 'A412B01', '<b>œdème</b>'])
    expect(record.text).toContain(fact);
  expect(record.text).not.toContain('264.90');
  const register = await print('register', printButton('Care pages for your register'));
  for (const fact of ['1 sachet, 2 times a day', 'N° 2026-418', '28 days', '19 Nov 2026'])
    expect(register.text).toContain(fact);

  await phone.button(/^Stable sheet/).click();
  await phone.field('Your phone number').fill('06 39 98 12 34');
  await phone.field('Daily instructions').fill('Hay morning and night, then out until dusk. '.repeat(22));
  await phone.inspect('stable-sheet');
  const sheet = await print('stable-sheet', phone.button('Share as PDF'));
  for (const fact of ['06 39 98 12 34', 'Dr Hélène Exemple', 'Biotine', '16 Dec 2026'])
    expect(sheet.text).toContain(fact);
  expect(sheet).toMatchObject({ pages: 1, text: expect.not.stringContaining('Anti-inflammatoire') });
});

test('an import is mended in its preview, syncs later and is undone, and our own export adds nothing', async () => {
  const { phone, rider } = await openWithHistory();
  const choose = (name: string, buffer: Buffer) =>
    phone.pickFile(() => phone.button('Choose a file').click(), {
      name,
      mimeType: 'application/octet-stream',
      buffer,
    });

  await phone.goTo('Export', {});
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.button(/^Export a spreadsheet/).click(),
  ]);
  await phone.button(/^Import a spreadsheet/).click();
  await choose('export.csv', await readFile(await download.path()));
  await expect(phone.text('Everything in this file is already in your history.')).toBeVisible();

  const rows = [
    ['Date', 'Soin', 'Coût'],
    ['03/04/2024', 'Bemer', 'env. 90'],
    ['mai 2024', 'parage', 45],
  ];
  await choose('soins.xlsx', sampleWorkbook({ Tornado: rows }));
  await phone.radio('A new gelding').click();
  await phone.radio('3 Apr 2024').click();
  await phone.field('Cost: what does “env. 90” stand for?').fill('90,50');
  await phone.button('Use this value').click();
  await phone.button('Change: What is “Bemer”?').click();
  await phone.radio('Osteopath').click();
  await expect(phone.text('1 row gives only a month. The day is assumed')).toBeVisible();
  await phone.inspect('import-preview');
  await phone.button('Import 2 records').click();
  await expect(phone.text('29 records')).toBeVisible();

  await phone.set({ online: true });
  await phone.reopen();
  const imported = async () =>
    (await rider.get('/api/care-events')).body.items.find(({ cost }) => cost === '90.50');
  await expect
    .poll(imported)
    .toMatchObject({ type: 'osteopath', title: 'Bemer', scheduledAt: '2024-04-03T12:00:00.000Z' });
  await phone.goTo('CareImport');
  await phone.button('Undo the import of soins.xlsx').click();
  await phone.button('Undo the import').click();
  await expect.poll(imported).toBeUndefined();
});
