import { DAY } from '@licol/domain/common/time';
import { afterAll, test } from 'vitest';
import { expect, openPhone } from '../support/browser';
import { sampleYard, signUpWithYard, YARD_NOW } from '../support/sampleYard';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

async function openYard(yard = sampleYard(), state = {}) {
  const rider = await signUpWithYard(server, yard);
  const phone = await openPhone(server, { as: rider, now: YARD_NOW, ...state });
  const lastLink = expect.poll(
    async () => (await phone.state()).handedOver.findLast(({ kind }) => kind === 'link')?.detail,
  );
  return { rider, phone, lastLink };
}

test('from My Horses, a due routine is done in 2 taps, the farrier booked for three in 6, and the vet called in 2', async () => {
  const { phone, lastLink } = await openYard();
  async function tapsFor(...targets) {
    for (const target of targets) await target.click();
    return targets.length;
  }

  await expect(phone.text('3 days overdue')).toBeVisible();
  await phone.inspect('horses');
  expect(await tapsFor(phone.button(/^Done: Farrier/), phone.button('Save'))).toBe(2);
  await expect(phone.text('Nothing is overdue.')).toBeVisible();

  const booking = [
    phone.button('Add care'),
    phone.radio('Farrier'),
    phone.button('All'),
    phone.button('Save'),
  ];
  expect(await tapsFor(...booking)).toBeLessThanOrEqual(6);
  await phone.button('Farrier Comète, Nougat, Ulysse Tomorrow, 10:00').click();
  await expect(phone.button('Yann Morvan Farrier')).toBeVisible();
  await phone.button('Back').click();

  expect(await tapsFor(phone.button(/^Comète/), phone.button('Call Dr Le Gall'))).toBe(2);
  await lastLink.toBe('tel:0261910001');
});

test('one visit for three horses is booked, moved, cancelled, done for two and booked again', async () => {
  const { phone } = await openYard();
  await phone.button(/^Plan: Farrier/).click();
  await expect(phone.field('Practitioner')).toHaveValue('Yann Morvan');
  await phone.inspect('care-form');
  await phone.button('Save').click();

  await phone.button(/^Farrier Comète, Nougat, Ulysse Tomorrow/).click();
  await phone.button('Edit care').click();
  await phone.field('Time').fill('15:00');
  await phone.button('Save').click();
  await expect(phone.text(/^15:00$/)).toBeVisible();
  await phone.inspect('care-event');
  await phone.button('Cancel visit').click();
  await phone.button('Restore visit').click();
  await phone.button('Back').click();

  await phone.control('advanceClock', 2 * DAY);
  await expect(phone.button('Farrier Comète, Nougat, Ulysse Yesterday · Mark done?')).toBeVisible();
  await phone.button(/^Done: Farrier/).click();
  await phone.checkbox('Ulysse').click();
  await phone.radio('To share').click();
  await phone.field('Total cost').fill('171,00 €');
  await phone.inspect('visit-done');
  await phone.button('Mark done').click();
  await expect(phone.button('Comète €85.50')).toBeVisible();
  await expect(phone.button('Nougat €85.50')).toBeVisible();

  await phone.button('Plan the next visit').click();
  await expect(phone.field('Date')).toHaveValue('2027-04-22');
  await expect(phone.field('Time')).toHaveValue('15:00');
  await phone.button('Save').click();
  await expect(phone.text('In the same visit')).toBeVisible();
  await expect(phone.button('Plan the next visit')).toBeHidden();
  await phone.button('Back').click();
  await expect(phone.button('Farrier Ulysse 5 days overdue')).toBeVisible();
});

test('the app asks before it touches other care, and says how late each horse is', async () => {
  const yard: any = sampleYard({ horses: 2 });
  const [comete, nougat] = yard.horses.map(({ id }) => id);
  yard.careEvents.find(({ horseId }) => horseId === nougat).scheduledAt = '2026-12-09T10:00Z';
  yard.careEvents.push({ horseId: comete, type: 'vet', scheduledAt: '2027-03-10T16:00Z' });
  const { phone } = await openYard(yard);
  await phone.button('Farrier Comète, Nougat 3 to 49 days overdue').click();
  await phone.field('Date').fill('2026-04-20');
  await phone.button('Save').click();
  await phone.button('Change the date').click();
  await phone.field('Date').fill('2027-04-20');
  await phone.field('Cost').fill('100');
  await phone.radio('To share').click();
  await phone.button('Save').click();

  await phone.button(/^Comète/).click();
  await phone.button(/^Done: Farrier/).click();
  await phone.button('Keep it: today was an extra').click();
  await phone.button('Add care').click();
  await phone.tab('Already done').click();
  await phone.radio('Vet').click();
  await phone.button('Save').click();
  await phone.button('No, keep both').click();
  await expect(phone.button('Vet Today, 17:00')).toBeVisible();

  await phone.button(/^Farrier Yann Morvan Tue,? 20 Apr/).click();
  await phone.button('Mark done').click();
  await expect(phone.radio('To share')).toBeChecked();
  await phone.checkbox('Nougat').click();
  await expect(phone.field('Cost for Comète')).toHaveValue('50.00');
  await phone.button('Back').click();
  await phone.button('Discard').click();
  await phone.button('Edit care').click();
  await phone.radio('Vet').click();
  await expect(phone.field('Practitioner')).toHaveValue('Dr Le Gall');
});

test('marking done and deleting can be undone', async () => {
  const { phone } = await openYard(sampleYard({ horses: 1 }));
  // Tapped from inside the page, so that a slow machine cannot outlast the toast.
  async function undoAfter(button) {
    const undone = phone.page.waitForFunction(() => {
      const undo = document.querySelector<HTMLElement>('[aria-label=Undo]');
      const shown = document.body.innerText;
      undo?.click();
      return undo && shown;
    });
    await button.click();
    return (await undone).jsonValue();
  }

  expect(await undoAfter(phone.button(/^Done: Farrier/))).toContain('Nothing is overdue.');
  await expect(phone.text('3 days overdue')).toBeVisible();

  await phone.button(/^Comète/).click();
  await phone.button(/^Farrier Yann Morvan/).click();
  expect(await undoAfter(phone.button('Delete'))).not.toContain('3 days overdue');
  await expect(phone.text('3 days overdue')).toBeVisible();
});

test('slips are forgiven: a double tap, the wrong tab and the wrong horse', async () => {
  const yard: any = sampleYard({ horses: 2 });
  for (const type of ['vet', 'osteopath'])
    yard.careEvents.push({ horseId: yard.horses[0].id, type, scheduledAt: '2027-03-01T10:00:00Z' });
  const { phone } = await openYard(yard, { language: 'fr', height: 560, holdsClock: true });
  const unconfirmed = phone.button(/lun. 1er mars/);
  await expect(unconfirmed).toHaveCount(2);
  // A stopped clock makes it a double tap on the slowest machine.
  await phone.page.clock.setFixedTime(Date.now());
  await phone.button(/^Fait/).first().click();
  await expect(unconfirmed).toHaveCount(1);
  await phone.button(/^Fait/).first().click();

  await phone.button('Ajouter un soin').click();
  await phone.field('Coût').fill('85,5');
  await phone.button('Enregistrer').click();
  await expect(phone.text('Ce champ est obligatoire.')).toBeInViewport();
  await phone.radio('Dentiste').click();
  await phone.checkbox('Nougat').click();
  await phone.tab('Déjà fait').click();
  await phone.tab('À venir').click();
  await phone.button('Enregistrer').click();
  await expect(unconfirmed).toHaveCount(1);
  await phone.button('Dentiste Nougat Demain, 10:00').click();
  await phone.button('Modifier le soin').click();
  await expect(phone.field('Coût')).toHaveValue('85,50');
  await phone.checkbox('Nougat').click();
  await phone.checkbox('Comète').click();
  await phone.button('Enregistrer').click();
  await expect(phone.button('Comète 85,50 €')).toBeVisible();
});

test('routines are set up in one step, and a vaccination logged as done moves its own', async () => {
  const { rider, phone } = await openYard({ horses: sampleYard({ horses: 1 }).horses } as any);
  const routine = (name: string) => phone.page.getByRole('group', { name, exact: true });
  await phone.button(/^Comète/).click();
  await phone.button('Set up routines').click();
  await routine('Farrier').getByLabel('Last done', { exact: true }).fill('2027-02-03');
  await routine('Flu vaccine').getByLabel('Last done', { exact: true }).fill('2026-03-01');
  await phone.toggle('Dentist').click();
  await phone.inspect('routines');
  await phone.button('Save').click();
  await expect(phone.button('Flu vaccine Every 12 months 9 days overdue')).toBeVisible();
  await expect(phone.button('Dentist Every 12 months Due today')).toBeVisible();
  await expect(phone.button(/^Plan: /)).toHaveCount(3);
  await phone.inspect('horse-care');

  await phone.button('Farrier Every 6 weeks Due in 7 days').click();
  await phone.field('Every').fill('8');
  await phone.button('Save').click();
  await expect(phone.button('Farrier Every 8 weeks Fine until 31 Mar')).toBeVisible();

  await phone.button('Add care').click();
  await phone.tab('Already done').click();
  await expect(phone.field('Batch')).toBeHidden();
  await phone.radio('Vaccination').click();
  await phone.checkbox('Influenza').click();
  await phone.field('Batch').fill('A123');
  await phone.field('Practitioner').fill('Dr Le Gall');
  await phone.button('Save').click();
  await expect(phone.button('Flu vaccine Every 12 months Fine until 10 Mar 2028')).toBeVisible();
  await phone.tab('Records').click();
  await phone.inspect('horse-records');
  await phone.reopen();
  await expect
    .poll(async () => (await rider.get('/api/care-events')).body.items.find(({ batch }) => batch))
    .toMatchObject({
      batch: 'A123',
      status: 'done',
      diseases: ['influenza'],
      practitionerName: 'Dr Le Gall',
    });
});

test('the agenda lists and draws what is due and done, by horse and kind, in French', async () => {
  const yard: any = sampleYard();
  const [horseId, practitionerId] = [yard.horses[1].id, yard.practitioners[0].id];
  yard.careEvents.push({
    horseId,
    practitionerId,
    type: 'vet',
    title: 'Radios',
    scheduledAt: '2027-04-15T10:00Z',
  });
  const { phone } = await openYard(yard, { language: 'fr' });
  await phone.button('Agenda').click();
  await expect(phone.button('Maréchal Comète, Nougat, Ulysse 3 jours de retard')).toBeVisible();
  await phone.inspect('agenda-list');
  await phone.radio('Nougat').click();
  await phone.radio('Dentiste').click();
  await expect(phone.button(/^Prévoir/)).toHaveCount(1);
  await expect(phone.button('Dentiste Nougat À jour jusqu’au 22 août')).toBeVisible();

  await phone.radio('Tous les soins').click();
  await phone.tab('Mois').click();
  await expect(phone.radio('dimanche 7 mars 2027, 1 soin')).toBeVisible();
  await phone.button('Mois précédent').click();
  await phone.button('Mois précédent').click();
  await phone.radio('dimanche 24 janvier 2027, 1 soin').click();
  await expect(phone.button(/^Maréchal Nougat dim. 24 janv./)).toBeVisible();
  await phone.inspect('agenda-month');

  await phone.goTo('Practitioner', { practitionerId });
  await expect(phone.text('Radios')).toBeVisible();
  await phone.goTo('HorseDetail', { horseId });
  await phone.tab('Identité').click();
  await phone.button('Archiver ce cheval').click();
  await phone.button('Vente').click();
  await phone.button('Retour').click();
  await expect(phone.text('Dr Le Gall')).toBeVisible();
  await expect(phone.text('Radios')).toBeHidden();
  await phone.goTo('Agenda');
  await expect(phone.radio('Tous les chevaux')).toBeChecked();
});

test('in a large yard a horse is found by name, and its long log keeps its place under another screen', async () => {
  const { phone } = await openYard(sampleYard({ horses: 9, events: 400 }));
  await phone.button('3 more').click();
  await expect(phone.button(/^Sample 8/)).toBeVisible();
  await phone.field('Find a horse').fill('COMETE');
  await expect(phone.button(/^Nougat/)).toBeHidden();
  await phone.button(/^Comète/).click();
  await phone.text('Routines').hover();
  await phone.page.mouse.wheel(0, 2500);
  const oldVisit = phone.button(/^Farrier.* 2024/).first();
  await oldVisit.click();
  await phone.button('Back').click();
  await expect(phone.button(/^Farrier.* 2024/).first()).toBeVisible();
  await expect(phone.tab('Care')).not.toBeInViewport();
});

test('a practitioner is added, called, texted, booked, replaced as the usual one and deleted', async () => {
  const { phone, lastLink } = await openYard();
  await phone.button(/^Practitioners/).click();
  await phone.button('Add a practitioner').click();
  await phone.field('Name').fill('Élise Roux');
  await phone.radio('Dentist').click();
  await phone.field('Phone').fill('06.39.98.00.03');
  await phone.checkbox('Nougat').click();
  await phone.inspect('practitioner-form');
  await phone.button('Save').click();
  await phone.button('Text: Élise Roux').click();
  await lastLink.toBe('sms:0639980003');
  await phone.inspect('practitioners');

  await phone.button('Élise Roux Dentist').click();
  await phone.button('Call').click();
  await lastLink.toBe('tel:0639980003');
  await phone.button('Plan a visit').click();
  await phone.button('Save').click();
  await expect(phone.button('Dentist Nougat Tomorrow, 10:00')).toBeVisible();
  await phone.inspect('practitioner');
  await phone.button('Edit practitioner').click();
  await phone.button('Delete practitioner').click();
  await phone.button('Delete').click();
  await expect(phone.button(/^Call: /)).toHaveCount(2);

  await phone.button('Back').click();
  await phone.button(/^Nougat/).click();
  await phone.tab('Identity').click();
  await phone.button('Dentist Not chosen yet').click();
  await phone.button('Dr Le Gall').click();
  await expect(phone.button('Dentist Dr Le Gall')).toBeVisible();
});
