import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { DAY } from '../../domain/common/time';
import { jobsOf, losingAnswers, lossesOf, phoneWithPoorSignal } from '../support/poorSignal';
import { startTestServer } from '../support/server';

let daysPassed = 0;
const clock = { now: () => Date.now() + daysPassed * DAY };
const server = await startTestServer({ clock });
afterAll(() => server.close());

const VET = { name: 'Sample vet', trade: 'vet' };

/** Two phones that know one horse and have lost the signal. Their clocks are wrong by so many days. */
async function twoPhones(errors = [0, 0]) {
  const rider = await server.signUp();
  const { id } = await rider.create('horses', { name: 'Comète', sex: 'mare', colour: 'Bay' });
  const phones = [];
  for (const error of errors)
    phones.push(await phoneWithPoorSignal(server, rider, { now: clock.now() + error * DAY }));
  const connect = async (...order) => {
    for (const phone of order) await phone.connect();
  };
  await connect(...phones);
  return {
    rider,
    id,
    phones,
    connect,
    /** A day passes, and then the phone changes the horse. */
    edit(phone, fields, options?) {
      daysPassed++;
      for (const each of phones) each.advanceClock(DAY);
      return phone.stores.records.update('horses', id, fields, options);
    },
    async everywhere() {
      const horse = (await rider.get(`/api/horses/${id}`)).body;
      for (const phone of phones) expect(phone.stores.records.get('horses', id)).toEqual(horse);
      return horse;
    },
  };
}

test.each([
  ['right', [0, 0], 0],
  ['right', [0, 0], 1],
  ['a month fast and a year slow', [30, -365], 0],
  ['a month fast and a year slow', [30, -365], 1],
])(
  'with clocks that are %s (%j, phone %i first), the later edit wins and the other rider is told',
  async (_, errors, first) => {
    const { phones, edit, connect, everywhere } = await twoPhones(errors);
    const [monday, wednesday] = phones;
    await edit(monday, { colour: 'Grey', breed: 'Connemara' });
    await edit(wednesday, { colour: 'Chestnut' });
    await phones[first].connect(losingAnswers);
    await connect(phones[1 - first], phones[first], phones[1 - first]);
    await monday.reopen();
    expect(await everywhere()).toMatchObject({ colour: 'Chestnut', breed: 'Connemara' });
    expect(lossesOf(monday).map(({ fields, names }) => [fields, names])).toEqual([
      [{ colour: 'Grey' }, { horses: { name: 'Comète' } }],
    ]);
    expect(lossesOf(wednesday)).toEqual([]);
  },
);

test('an edit by someone who saw the value wins, and nobody is told, even if the clock ran back', async () => {
  const { phones, edit, connect, everywhere } = await twoPhones();
  const [one, other] = phones;
  await edit(one, { colour: 'Grey' });
  await connect(one, other);
  await edit(other, { colour: 'Dun' });
  other.advanceClock(-400 * DAY);
  await edit(other, { colour: 'Black' });
  await connect(other, one);
  expect([(await everywhere()).colour, lossesOf(one), lossesOf(other)]).toEqual(['Black', [], []]);
});

test('a value that was entered anew beats an earlier edit that had seen its twin', async () => {
  const { phones, edit, connect, everywhere } = await twoPhones();
  const [one, other] = phones;
  await edit(one, { breed: 'Connemara' });
  // The answer to the edit before shows this phone the horse, and the next leaves in a later request.
  await one.stores.records.save((batch) => range(300).map(() => batch.create('practitioners', VET)));
  await edit(one, { colour: 'Grey' });
  await edit(other, { colour: 'Dun' });
  await edit(other, { colour: 'Bay' });
  await connect(other, one, other);
  expect(await everywhere()).toMatchObject({ colour: 'Bay', breed: 'Connemara' });
  expect(lossesOf(one).map(({ fields }) => fields)).toEqual([{ colour: 'Grey' }]);
});

test('a later side effect does not beat an entry, and a plain PATCH counts as made on arrival', async () => {
  const { rider, id, phones, edit, connect, everywhere } = await twoPhones();
  const [one, other] = phones;
  await edit(one, { colour: 'Grey', notes: 'Early' });
  await edit(other, { colour: 'Dun', breed: 'Connemara' }, { implied: true });
  await rider.patch(`/api/horses/${id}`, { notes: 'Late' });
  await connect(one, other, one);
  expect(await everywhere()).toMatchObject({ colour: 'Grey', breed: 'Connemara', notes: 'Late' });
  expect([lossesOf(one), lossesOf(other)]).toMatchObject([[{ fields: { notes: 'Early' } }], []]);
});

test('two phones that create one derived id make one record, also after it was deleted', async () => {
  const { rider, id, phones, connect } = await twoPhones();
  const [one, other] = phones;
  const add = ({ stores: { records } }, fields) =>
    records.create('practitioners', { ...VET, ...fields }, records.derivedId('practitioners', id, VET.name));
  for (const notes of ['First time', 'Second time']) {
    const vetId = await add(one, { notes });
    await add(other, { email: 'vet@sample.example' });
    await connect(one, other, one);
    expect((await rider.get('/api/practitioners')).body.items).toMatchObject([
      { notes, email: 'vet@sample.example' },
    ]);
    await one.stores.records.remove('practitioners', vetId);
    await connect(one, other);
    await other.reopen();
  }
  expect(phones.flatMap((phone) => [...jobsOf(phone), ...lossesOf(phone)])).toEqual([]);
});

test('a deletion wins, and whoever had typed since is told', async () => {
  const { id, phones, edit, connect } = await twoPhones();
  const [one, other] = phones;
  await one.stores.records.remove('horses', id);
  await edit(other, { notes: 'Hates the hose' });
  await connect(other, one, other);
  expect(other.stores.records.list('horses')).toEqual([]);
  expect(lossesOf(other)).toMatchObject([
    { fields: { notes: 'Hates the hose' }, names: { horses: { name: 'Comète' } } },
  ]);
});

test('the profile follows the same rules', async () => {
  const { phones, edit, connect } = await twoPhones();
  const [one, other] = phones;
  await one.stores.profile.change({ currency: 'CHF', displayName: 'Renamed' });
  await edit(other, {});
  await other.stores.profile.change({ currency: 'GBP' });
  await connect(other, one, other);
  for (const { stores } of phones)
    expect(stores.profile.state.getState().user).toMatchObject({ currency: 'GBP', displayName: 'Renamed' });
  expect(lossesOf(one)).toMatchObject([{ collection: 'profile', fields: { currency: 'CHF' } }]);
});

test('records and queued edits of an older release gain the fields added since', async () => {
  const { id, phones } = await twoPhones();
  const [phone] = phones;
  const eventId = await phone.stores.records.create('careEvents', {
    horseId: id,
    type: 'vet',
    scheduledAt: '2020-01-01T10:00Z',
  });
  await phone.devices.database.write([
    [`UPDATE records SET record = json_remove(record, '$.allergies')`],
    [`UPDATE outbox SET payload = json_remove(payload, '$.made', '$.names', '$.fields.diseases')`],
  ]);
  await phone.reopen();
  const { get } = phone.stores.records;
  expect([get('horses', id).allergies, get('careEvents', eventId).diseases]).toEqual([null, []]);
  await phone.connect();
  expect(jobsOf(phone)).toEqual([]);
});
