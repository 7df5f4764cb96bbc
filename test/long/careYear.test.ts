import { afterAll, test } from 'vitest';
import { expect, openPhone } from '../support/browser';
import { samplePhoto } from '../support/rides';
import { signUpWithYard } from '../support/sampleYard';
import { startTestServer } from '../support/server';

const NEW_YEAR = '2027-01-08T06:30Z';
const HORSES = [
  { name: 'Nougat', sex: 'gelding', breed: 'Shetland', birthYear: 1999, allergies: 'Cushing' },
  { name: 'Ulysse', sex: 'gelding', breed: 'Selle Français', birthYear: 2017 },
  { name: 'Hermine', sex: 'mare', breed: 'Breton', birthYear: 2018 },
];

let serverTime = Date.parse(NEW_YEAR);
const server = await startTestServer({ clock: { now: () => serverTime } });
afterAll(() => server.close());

/** What the owner does again and again. A name stands for a button. */
function ownerOf(phone) {
  async function tap(...targets) {
    for (const target of targets) await (target.click ? target : phone.button(target)).click();
    return targets.length;
  }
  async function fill(fields: Record<string, string>) {
    for (const [label, value] of Object.entries(fields)) await phone.field(label).fill(value);
  }
  async function see(...texts: (string | RegExp)[]) {
    for (const text of texts) await expect(phone.text(text)).toBeVisible();
    await expect(phone.text('Autre soin')).toBeHidden();
  }
  const horse = (name: string) => phone.button(new RegExp(`^${name} .* ans`));
  return {
    phone,
    tap,
    fill,
    see,
    horse,
    open: (...targets) => phone.goTo('Home').then(() => tap(...targets)),
    async save(fields = {}) {
      await fill(fields);
      await tap('Enregistrer');
      await expect(phone.button('Enregistrer')).toBeHidden();
    },
    /** The phone finds a signal on the way, and has none in the yard. */
    async turnTo(day: string, time = '15:00') {
      await phone.control('setClock', (serverTime = Date.parse(`${day}T${time}Z`)));
      await phone.set({ online: true });
      await phone.page.evaluate(async () =>
        (await window.licol.runtime()).account.getState().stores.outbox.syncRecords(),
      );
      await phone.set({ online: false });
    },
    async print(button) {
      const [tab] = await Promise.all([phone.page.waitForEvent('popup'), tap(button)]);
      const text = await tab.locator('body:has(footer)').innerText();
      const photos = await tab.locator('figure img').count();
      await tab.close();
      expect(text).not.toContain('Autre soin');
      return { text, photos };
    },
  };
}

async function ponyStartsHisTablets({ phone, open, horse, tap, fill, save, see }) {
  await open(horse('Nougat'), phone.tab('Dossier'), /^Traitements, ration/, 'Ajouter un traitement');
  await save({ 'Produit ou soin': 'Pergolide', Dose: '½ comprimé' });
  await tap('Ajouter un traitement', phone.radio('Un jour sur…'));
  await save({ 'Produit ou soin': 'Biotine', Dose: '1 dosette', 'Tous les': '2' });
  await tap(/^Ration/, 'Noter la ration');
  await save({ Matin: 'Une poignée de CMV', Fourrage: '3 kg de foin trempé' });
  await tap('Retour', /^Pergolide/, /^Suivre le stock/);
  await save({ 'Ce qu’il reste': '60', 'Compté en': 'comprimés', 'Une boîte neuve contient': '60' });
  await see('De quoi tenir jusqu’au 7 mai 2027');

  await open(horse('Nougat'), 'Indiquer les dates', 'Ajouter un autre soin régulier');
  await tap(phone.radio('Vétérinaire'), phone.radio('À date fixe'));
  await fill({ Nom: 'Dosage ACTH', Rythme: '12', 'Prochaine échéance': '2027-10-01' });
  await phone.inspect('routine-form');
  await save();

  expect(await open(/^Cocher les 2/), 'taps for a whole morning’s doses').toBe(1);
  await see('2 sur 2');
}

async function boardIsCounted({ phone, open, tap, save }) {
  await open(/^Dépenses/, 'Ajouter une dépense', phone.radio('Pension'), phone.radio('Par mois'));
  await tap(phone.checkbox('Ulysse'));
  await save({ Montant: '320', 'Premier paiement': '2027-01-01' });
}

async function ownerIsAwayForAWeek({ open, tap, see, turnTo, print }) {
  await turnTo('2027-01-09', '09:30');
  await open(/^Import, export/, /^Fiche d’écurie/);
  const { text } = await print('Partager en PDF');
  for (const fact of ['Cushing', 'Une poignée de CMV', 'Pergolide', 'Biotine']) expect(text).toContain(fact);

  await turnTo('2027-01-16', '06:30');
  await open(/^Rattraper/, 'Tout cocher');
  // Seven tablets, and the supplement on three days.
  await see('10 prises cochées', 'Rien en retard.');

  await turnTo('2027-04-24');
  await see('De quoi tenir jusqu’au 7 mai 2027');
  await tap(/^Nouvelle boîte/);
  await see('Boîte ajoutée au stock');
}

async function mareIsCoveredTwice({ phone, open, horse, tap, save, see, turnTo }) {
  async function scanAfterCovering(day: string, term: string, result: string) {
    await open(horse('Hermine'), phone.tab('Identité'), 'Noter une saillie');
    await save({ 'Saillie ou inséminée le': day });
    await tap(phone.tab('Soins'));
    await see(`Terme vers le ${term}`);
    await tap(/^Fait: Échographie/, phone.radio(result), 'Marquer comme fait');
    await phone.button('Modifier le soin').waitFor();
    await tap('Retour');
  }
  await turnTo('2027-05-04');
  await scanAfterCovering('2027-04-20', '25 mars 2028', 'Vide');
  await expect(phone.text('À venir')).toBeHidden();
  await turnTo('2027-05-25');
  await scanAfterCovering('2027-05-11', '15 avr. 2028', 'Pleine');
  await phone.inspect('mare-in-foal');
  await open();
  await see('Pleine · Terme vers le 15 avr. 2028');
}

async function geldingHasAnAbscess({ phone, open, horse, tap, fill, save, see, turnTo, print }) {
  const photo = { name: 'a.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() };
  const camera = { click: () => phone.pickFile(() => tap('Photo pour le journal'), photo) };
  await turnTo('2027-06-10');
  await open(horse('Ulysse'), 'Ajouter un soin', phone.tab('Déjà fait'), phone.radio('Vétérinaire'));
  await save({ Intitulé: 'Boiterie', Coût: '264,90' });
  await tap(phone.tab('Dossier'), /^Journal/, /^Suivre une maladie/, phone.toggle('Boiterie'));
  await save({ 'De quoi s’agit-il ?': 'Abcès, antérieur gauche' });
  await tap('Ajouter', 'Un traitement');
  await save({ 'Produit ou soin': 'Cataplasme', 'Dernier jour': '2027-06-14' });
  await tap('Ajouter', 'Un traitement');
  await fill({ 'Produit ou soin': 'Anti-inflammatoire', Dose: '2 sachets', 'Dernier jour': '2027-06-16' });
  await tap('Puis une autre dose');
  await phone.field('Dose').last().fill('1 sachet');
  await save({ 'À partir du': '2027-06-13' });

  for (const day of ['2027-06-11', '2027-06-18']) {
    await turnTo(day);
    expect(await open(horse('Ulysse'), camera, 'Enregistrer'), 'taps for a photo in the journal').toBe(3);
  }
  await tap(/^Abcès, antérieur gauche/);
  await see('264,90', 'Jour 2', 'Jour 9');
  await phone.inspect('episode');
  const { text, photos } = await print('Partager en PDF');
  for (const fact of ['Boiterie', 'Cataplasme', '2 sachets', '1 sachet']) expect(text).toContain(fact);
  expect({ text, photos }).toEqual({ text: expect.not.stringContaining('264'), photos: 2 });
  await tap('C’est fini');
}

async function geldingGoesToAShow({ phone, open, horse, tap, fill, save, see, turnTo }) {
  await open(horse('Ulysse'), phone.tab('Dossier'), /^Vaccinations/, /^Règlement/, phone.radio('FEI'));
  await save({ 'Dernier rappel grippe': '2026-11-30' });
  await open(horse('Ulysse'), 'Ajouter un soin', phone.radio('Concours'));
  await fill({ Intitulé: 'Dinard', Date: '2027-07-31' });
  await phone.inspect('show-form');
  await save();
  await see('Ne peut pas concourir');
  await tap(/^Fait: Vaccin grippe/);
  await expect(phone.text('Ne peut pas concourir')).toBeHidden();

  await turnTo('2027-08-01');
  await open(/^Fait: Dinard/, /^Dépenses/, /^Pension.*Par mois/);
  await save({ Montant: '340', 'Nouveau montant à partir du': '2027-07-01' });
}

async function ponyHasHisAutumnTests({ phone, open, horse, tap, fill, save, see, turnTo }) {
  await turnTo('2027-11-20');
  await open(/^Fait: Dosage ACTH/, horse('Nougat'));
  await see(/À jour jusqu’au 1er oct. 2028/);
  await tap('Ajouter un soin', phone.tab('Déjà fait'), phone.radio('Vermifuge'), phone.radio('Coproscopie'));
  await save({ Résultat: '450' });
  await tap(/^Coproscopie 450/);
  await phone.inspect('egg-count');
  await tap('Prévoir un vermifuge', phone.tab('Déjà fait'));
  await save({ Produit: 'Moxidectine' });

  await open(horse('Nougat'), phone.tab('Dossier'), /^Mesures/, 'Autre');
  await fill({ 'Nom de la mesure': 'ACTH', Unité: 'pg/ml', Valeur: '62', Heure: '23:00' });
  await tap('Enregistrer');
  await see(/dans le futur/);
  await save({ Heure: '08:00' });
}

async function yearIsAddedUp({ phone, open, horse, see, turnTo, print }) {
  const printButton = (name: string) =>
    phone.page.getByRole('group', { name }).getByRole('button', { name: 'Imprimer' });
  await turnTo('2027-12-31');
  await phone.reopen();
  await open(/^Dépenses/);
  await expect(phone.button(/^Pension.*3\s960,00/)).toBeVisible();
  await see(/4\s224,90/);
  await open(/^Historique/);
  await see('Dosage ACTH');

  await open(horse('Nougat'), phone.tab('Dossier'), /^Imprimer, exporter/);
  const record = await print(printButton('Carnet de santé'));
  for (const fact of ['Pergolide', 'Dosage ACTH', 'pg/ml', 'Coproscopie'])
    expect(record.text).toContain(fact);
  await open(/^Import, export/);
  const register = await print(printButton('Pages de soins pour votre registre'));
  for (const fact of ['2 sachets', '1 sachet', 'Moxidectine']) expect(register.text).toContain(fact);
  expect(register.text).not.toMatch(/Coproscopie|Pension|Dinard/);
}

async function mareFoals({ phone, open, horse, tap, save, see, turnTo }) {
  await turnTo('2028-04-10');
  await open(horse('Hermine'), 'Elle a pouliné', 'Marquer comme fait');
  await see('Bienvenue au poulain d’Hermine');
  await phone.inspect('foaling');
  await tap('Ajouter le poulain', phone.radio('Entier'));
  await save({ Nom: 'Sirocco' });
  await see('Entier · < 1 an');
}

test('a year with an old pony, a competition gelding and a mare in foal, where nothing reads "Autre soin"', async () => {
  const rider = await signUpWithYard(server, { horses: HORSES } as any);
  const state = { language: 'fr', now: NEW_YEAR, permissions: { notifications: 'granted' } };
  const owner = ownerOf(await openPhone(server, { as: rider, ...state }));
  await ponyStartsHisTablets(owner);
  await boardIsCounted(owner);
  await ownerIsAwayForAWeek(owner);
  await mareIsCoveredTwice(owner);
  await geldingHasAnAbscess(owner);
  await geldingGoesToAShow(owner);
  await ponyHasHisAutumnTests(owner);
  await yearIsAddedUp(owner);
  await mareFoals(owner);

  await owner.phone.set({ online: true });
  await expect.poll(async () => (await rider.get('/api/horses')).body.items).toHaveLength(4);
}, 600_000);
