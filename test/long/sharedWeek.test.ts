import { usualPractitionerId } from '@licol/domain/care/usualPractitioner';
import { afterAll, test } from 'vitest';
import { expect, openPage, openPhone } from '../support/browser';
import { PASSWORD, startTestServer } from '../support/server';

const at = (moment: string) => Date.parse(`2027-04-${moment}+02:00`);
const MONDAY = at('12T07:00');
let offset = MONDAY - Date.now();
const server = await startTestServer({ clock: { now: () => Date.now() + offset } });
afterAll(() => server.close());

async function ownerWithHorse() {
  const account = await server.signUp({ displayName: 'Sample Anne' });
  const { id: horseId } = await account.create('horses', {
    name: 'Nougat',
    sex: 'gelding',
    colour: 'Grey',
    allergies: 'Penicillin <img src=x>',
  });
  await account.create('horses', { name: 'Ulysse', sex: 'gelding' });
  const vet = await account.create('practitioners', {
    name: 'Sample vet',
    trade: 'vet',
    phone: '02 61 91 00 01',
  });
  await account.put(`/api/usual-practitioners/${usualPractitionerId(horseId, 'vet')}`, {
    horseId,
    trade: 'vet',
    practitionerId: vet.id,
  });
  const { id: treatmentId } = await account.create('treatments', {
    horseId,
    product: 'Sample tablet',
    dose: '1 tablet',
    route: 'oral',
    times: ['08:00'],
    firstDay: '2027-04-12',
  });
  await account.create('rations', {
    horseId,
    firstDay: '2027-04-01',
    morning: '1 L of mix',
    forage: 'Soaked hay',
  });
  const { id: eventId } = await account.create('care-events', {
    horseId,
    type: 'farrier',
    scheduledAt: '2027-04-14T06:00Z',
    cost: 85,
  });
  return { account, horseId, treatmentId, eventId };
}

test('an owner, a half-boarder and a neighbour look after one horse for a week', async () => {
  const { account, horseId, treatmentId, eventId } = await ownerWithHorse();
  const state = { now: MONDAY, permissions: { notifications: 'granted' } };
  const [owner, carer] = await Promise.all([
    openPhone(server, { as: account, ...state }),
    openPhone(server, state),
  ]);
  const dose = (phone, words = '') => phone.checkbox(new RegExp(`^\\W*08:00.*${words}`));
  const tray = (phone) => async () =>
    (await phone.state()).fired.filter(({ dismissed }) => !dismissed).map(({ title }) => title);
  const sentLink = async () => (await owner.text(/^http/).textContent()).replace(/^.*\//, `${server.url}/`);
  async function setClock(moment: string) {
    offset = at(moment) - Date.now();
    for (const phone of [owner, carer]) await phone.control('setClock', at(moment));
  }
  const { page, inspect } = await openPage({ locale: 'fr-FR' });
  async function follow(link: string) {
    await page.goto('about:blank');
    await page.goto(link);
    await carer.control(
      'openLink',
      await page.getByRole('link', { name: 'Ouvrir dans Licol' }).getAttribute('href'),
    );
  }

  // Monday: the half-boarder has no account yet.
  await owner.goTo('HorseDetail', { horseId });
  await owner.tab('Records').click();
  await owner.button(/Sharing/).click();
  await owner.button(/Invite someone/).click();
  await owner.field('Last day').fill('2027-06-30');
  await owner.inspect('invite');
  await owner.button('Create the invitation').click();
  await follow(await sentLink());
  await expect(page.getByText('Sample Anne partage Nougat avec vous')).toBeVisible();
  await owner.inspect('invite-link');
  await owner.button('Back').click();
  await expect(owner.text('Invitation not yet accepted')).toBeVisible();
  await carer.button('Sign in or sign up to accept').click();
  await carer.tab('New here').click();
  await carer.field('Your name').fill('Sample Léa');
  await carer.field('Email').fill('lea@sample.example');
  await carer.field('Password').fill(PASSWORD);
  await carer.button('Create my account').click();
  await expect(carer.button('Accept')).toBeVisible();
  await carer.inspect('horse-invitation');
  await carer.button('Accept').click();
  await expect(carer.text('Sample Anne’s horse')).toBeVisible();
  await expect(carer.button('Call Sample vet')).toBeVisible();
  await expect(carer.button('Edit horse')).toBeHidden();
  await expect(owner.button(/Sample Léa.*Carer · until 30 Jun 2027/)).toBeVisible();
  await expect(owner.text('Invitation not yet accepted')).toBeHidden();

  await setClock('12T08:01');
  await expect.poll(tray(owner)).toEqual(['Sample tablet · Nougat']);
  await dose(carer).click();
  await expect.poll(tray(owner)).toEqual([]);
  await carer.inspect('shared-horse');
  await owner.goTo('Home');
  await dose(owner, 'Sample Léa, 08:0').click();
  await owner.button('Leave it').click();
  await expect(dose(owner, 'Sample Léa, 08:0')).toBeChecked();
  await carer.button(/Sample Anne’s horse/).click();
  await carer.button(/My reminders/).click();
  for (const day of ['Thu', 'Fri', 'Sat', 'Sun']) {
    await carer.checkbox(day).click();
    await expect(carer.checkbox(day)).not.toBeChecked();
  }
  await carer.inspect('horse-reminders');

  // Tuesday: both give the tablet, one of them with no signal.
  await carer.goTo('Home');
  await carer.set({ online: false });
  await setClock('13T08:05');
  for (const phone of [carer, owner]) await dose(phone, 'Due now').click();
  await carer.set({ online: true });
  for (const phone of [carer, owner]) {
    await expect(phone.text(/was given more than once/)).toBeVisible();
    await expect.poll(tray(phone)).toContain('Double dose · Nougat');
  }
  await owner.inspect('double-dose');
  for (const phone of [carer, owner]) await phone.button('I have read this').click();
  await owner.button('Mark as seen').click();
  await expect(owner.text('Since your last visit')).toBeHidden();

  // Wednesday: she sees the farrier and no cost, and deletes her note by mistake.
  await setClock('14T08:30');
  await dose(carer, 'Due now').click();
  await carer.goTo('CareEvent', { eventId });
  await carer.button('Mark done').click();
  await expect(carer.field('Done on')).toBeVisible();
  await expect(carer.text(/cost|€/i)).toBeHidden();
  await carer.button('Mark done').click();
  await expect(carer.text(/^You, 08:3/)).toBeVisible();
  await expect(carer.button('Delete')).toBeHidden();
  await carer.goTo('Journal', { horseId });
  await carer.button('Write a note').click();
  await carer.field('Note').fill('Left fore is warm');
  await carer.button('Save').click();
  await expect(owner.button(/Left fore is warm.*Sample Léa/)).toBeVisible();
  await carer.button(/Left fore is warm/).click();
  await carer.button('Delete').click();
  await owner.button(/^Restore/).scrollIntoViewIfNeeded();
  await owner.inspect('since-last-visit');
  await owner.goTo('Activity');
  await expect(owner.text('Deleted by others')).toBeVisible();
  await owner.inspect('activity');
  await owner.button(/^Restore/).click();
  await expect(carer.button(/Left fore is warm/)).toBeVisible();

  // Thursday to Saturday: the neighbour, with a browser alone.
  await owner.goTo('People', { horseId });
  await owner.button(/Link for a neighbour/).click();
  await owner.field('Who it is for').fill('Sample Paul');
  await owner.field('First day').fill('2027-04-15');
  await owner.field('Last day').fill('2027-04-18');
  await owner.field('Your phone number').fill('06 39 98 00 03');
  await owner.inspect('care-link-form');
  await owner.button('Create the link').click();
  await page.goto(await sentLink());
  await owner.inspect('care-link');
  await expect(page.getByText('Cette page s’ouvre le jeudi 15 avril')).toBeVisible();
  const comeBack = () => page.evaluate(() => dispatchEvent(new Event('visibilitychange')));
  const tick = page.getByRole('checkbox');
  await setClock('15T08:10');
  await comeBack();
  await expect(page.getByText('Penicillin <img src=x>')).toBeVisible();
  await expect(page.getByRole('link', { name: /Sample Anne/ })).toHaveAttribute('href', 'tel:0639980003');
  await expect.poll(tray(owner)).toEqual(['Sample tablet · Nougat']);
  expect(await tray(carer)()).toEqual([]);
  await inspect('care-page');

  await page.context().setOffline(true);
  await tick.click();
  await expect(page.getByText(/Non enregistré/)).toBeVisible();
  await expect(page.getByText(/Cette liste date du jeudi 15 avril/)).toBeVisible();
  await expect(tick).not.toBeChecked();
  await inspect('care-page-offline');
  await page.getByLabel('Laisser un mot').fill('Il a tout mangé');
  await page.getByRole('button', { name: 'Envoyer le mot' }).click();
  await expect(page.getByText(/Votre mot n’est pas parti/)).toBeVisible();
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Envoyer le mot' }).click();
  await expect(page.getByText('Il a tout mangé')).toBeVisible();
  await inspect('care-page-note');
  await owner.goTo('Home');
  await expect(owner.button(/Il a tout mangé.*Sample Paul/)).toBeVisible();
  await tick.click();
  await expect(tick).toBeChecked();
  await expect(dose(owner, 'Sample Paul, 08:1')).toBeChecked();
  await expect.poll(tray(owner)).toEqual([]);

  await setClock('16T08:10');
  await dose(owner, 'Due now').click();
  await expect(() =>
    comeBack().then(() => expect(tick).toHaveText(/Coché par Sample Anne/, { timeout: 500 })),
  ).toPass();
  await expect(tick).toBeDisabled();
  await owner.goTo('People', { horseId });
  await expect(owner.button(/Sample Paul/)).toBeVisible();
  await owner.inspect('people');
  await owner.button(/Sample Paul/).click();
  await owner.button('Withdraw the link').click();
  await owner.button('Withdraw').click();
  await expect(owner.text('Link withdrawn')).toBeVisible();
  await comeBack();
  await expect(page.getByText('Ce lien n’est plus valable')).toBeVisible();
  await expect(page.getByText('Nougat')).toBeHidden();

  // Sunday: she becomes a viewer, leaves, and then buys the horse.
  await setClock('18T08:10');
  await carer.goTo('Treatment', { treatmentId });
  await expect(carer.button(/08:00 Due now/)).toBeEnabled();
  await expect(carer.button('Stop the treatment')).toBeHidden();
  await owner.button(/Sample Léa/).click();
  await owner.radio('Viewer').click();
  await owner.button('Save').click();
  await expect(carer.button(/08:00 Due now/)).toBeDisabled();
  await carer.inspect('viewer-treatment');
  await carer.goTo('People', { horseId });
  await carer.button('Leave this horse').click();
  await carer.button('Leave').click();
  await expect(carer.button('Add a horse')).toBeVisible();

  await owner.goTo('DeleteAccount');
  await owner.button(/Hand Nougat over/).click();
  await owner.toggle('Notes and journal').click();
  await owner.inspect('hand-over');
  await owner.button('Create the link').click();
  await follow(await sentLink());
  await carer.button('Accept').click();
  await expect(carer.button('Edit horse')).toBeVisible();
  await carer.goTo('History', {});
  await expect(carer.text('Left fore is warm')).toBeVisible();
  await expect(carer.text('€')).toBeHidden();
  expect((await account.get(`/api/horses/${horseId}`)).body.archiveReason).toBe('sold');
});
