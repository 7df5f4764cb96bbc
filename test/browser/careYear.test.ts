import { afterAll, test } from 'vitest';
import { expect, openPhone } from '../support/browser';
import { sampleYard, signUpWithYard, YARD_NOW } from '../support/sampleYard';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const openYard = async (yard, state = {}) =>
  openPhone(server, { as: await signUpWithYard(server, yard), now: YARD_NOW, ...state });

test('with no signal, a mare is covered, found empty, covered again and foals, and nothing reads "Autre soin"', async () => {
  const phone = await openYard(
    { horses: [{ name: 'Hermine', sex: 'mare', breed: 'Breton' }] },
    { language: 'fr', now: '2027-04-20T15:00Z' },
  );
  const turnTo = (day: string) => phone.control('setClock', Date.parse(`${day}T15:00Z`));
  async function openCovering() {
    await phone.tab('Identité').click();
    await phone.button('Noter une saillie').click();
  }
  async function finishScan(result: string) {
    await phone.button(/^Fait: Échographie/).click();
    await phone.radio(result).click();
    await phone.button('Marquer comme fait').click();
    await phone.button('Modifier le soin').waitFor();
    await phone.button('Retour').click();
  }
  await phone.button(/^Hermine/).click();
  await phone.set({ online: false });
  await openCovering();
  await phone.inspect('covering-form');
  await phone.button('Enregistrer').click();
  await phone.tab('Soins').click();
  await expect(phone.text('Terme vers le 25 mars 2028')).toBeVisible();

  await turnTo('2027-05-04');
  await finishScan('Vide');
  await expect(phone.text('À venir')).toBeHidden();

  await turnTo('2027-05-25');
  await openCovering();
  await phone.field('Saillie ou inséminée le').fill('2027-05-11');
  await phone.button('Enregistrer').click();
  await phone.tab('Soins').click();
  await finishScan('Pleine');
  await phone.inspect('mare-in-foal');
  await phone.button('Retour').click();
  await phone.button(/^Hermine.*Pleine · Terme vers le 15 avr. 2028/).click();

  await turnTo('2028-04-10');
  await phone.button('Elle a pouliné').click();
  await phone.button('Marquer comme fait').click();
  await expect(phone.text('Bienvenue au poulain d’Hermine')).toBeVisible();
  await phone.inspect('foaling');
  await phone.button('Ajouter le poulain').click();
  await phone.field('Nom').fill('Sirocco');
  await phone.radio('Entier').click();
  await phone.button('Enregistrer').click();
  await expect(phone.text('Entier · < 1 an')).toBeVisible();
  await expect(phone.page.getByText('Autre soin')).toHaveCount(0);
});

test('an autumn blood test, an egg count and a show each go by their own name', async () => {
  const yard: any = sampleYard({ horses: 1 });
  yard.competitionProfiles = [
    { horseId: yard.horses[0].id, ruleSet: 'fei', influenzaAttestedOn: '2026-11-30' },
  ];
  const phone = await openYard(yard, { height: 1400 });
  await phone.button(/^Comète/).click();
  await phone.button('Edit routines').click();
  await phone.button('Add a routine of your own').click();
  await phone.field('Name').fill('ACTH test');
  await phone.radio('Vet').click();
  await phone.field('Every').fill('12');
  await phone.radio('By the calendar').click();
  await phone.field('Next due').fill('2026-10-01');
  await phone.inspect('routine-form');
  await phone.button('Save').click();
  await phone.button(/^Done: ACTH test/).click();
  await expect(phone.button('ACTH test Each 1 Oct Fine until 1 Oct')).toBeVisible();

  await phone.button('Add care').click();
  await phone.radio('Other care').click();
  await phone.button('ACTH test').click();
  await expect(phone.radio('Vet')).toBeChecked();
  await phone.radio('Show').click();
  await phone.field('Title').fill('Dinard');
  await phone.field('Date').fill('2027-07-31');
  await phone.inspect('show-form');
  await phone.button('Save').click();
  await expect(phone.button(/^Dinard Sat,? 31 Jul May not compete/)).toBeVisible();

  await phone.button('Add care').click();
  await phone.tab('Already done').click();
  await phone.radio('Worming').click();
  await phone.radio('Egg count').click();
  await phone.field('Result').fill('450');
  await phone.button('Save').click();
  await expect(phone.button('Worming Every 6 months Fine until 10 Sept')).toBeVisible();
  await phone.button('Egg count 450 eggs/g Today').click();
  await phone.inspect('egg-count');
  await phone.button('Plan a worming').click();
  await expect(phone.field('Product')).toBeVisible();
});
