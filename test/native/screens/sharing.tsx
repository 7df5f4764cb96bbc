import { parseRecord } from '@licol/domain/records/collections';
import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { SAMPLE_USER } from '../sampleUser';

const NOW = '2027-04-12T10:00:00.000Z';
const day = '2027-04-12';
const [otherId, horseId, memberId, treatmentId, eventId, entryId, episodeId, paperId] = Array.from(
  { length: 8 },
  () => crypto.randomUUID(),
);

/** One horse that the rider shares with Anne, who has added everything. */
function renderSharedHorse(role: string) {
  const isOwner = role === 'owner';
  const record = (name, fields, id = crypto.randomUUID(), more = {}) => ({
    ...parseRecord(name, { horseId, ...fields }),
    ...{ id, createdAt: NOW, ownerId: isOwner ? SAMPLE_USER.id : otherId, ...more },
    ...{ addedBy: otherId, doneBy: otherId, doneByName: 'Anne', doneAt: NOW },
  });
  const one = (name, fields, id?, more?) => ({ [name]: [record(name, fields, id, more)] });
  const note = { notes: 'Sample note', notedAt: NOW };
  const member = isOwner
    ? { userId: otherId, displayName: 'Anne', ownerName: 'Sample rider', role: 'carer' }
    : { userId: SAMPLE_USER.id, displayName: 'Sample rider', ownerName: 'Anne', role };
  return renderApp(
    { now: NOW },
    {
      ...one('horses', { name: 'Nougat', sex: 'mare' }, horseId, !isOwner && { sharedAs: role }),
      ...one('horseMembers', member, memberId),
      ...one(
        'treatments',
        { product: 'Sample tablet', dose: '1', times: ['08:00'], firstDay: day },
        treatmentId,
      ),
      ...one('careEvents', { type: 'farrier', scheduledAt: NOW }, eventId),
      ...one('journalEntries', note, entryId),
      ...one('episodes', { title: 'Sample abscess', startedOn: day }, episodeId),
      ...one('papers', { mediaId: paperId, format: 'pdf' }, paperId),
      ...(isOwner &&
        one('deletions', {
          collection: 'journalEntries',
          fields: record('journalEntries', note),
          attached: 0,
        })),
      doses: [1, 2].map(() => record('doses', { treatmentId, day, time: '08:00', state: 'given' })),
    },
  );
}

test('the sharing screens render', async () => {
  const app = await renderSharedHorse('owner');
  for (const text of ['Since your last visit', 'Double dose · Nougat'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
  const { queries } = app.stores;
  queries.setQueryData(
    ['careLinks'],
    [
      {
        id: 'link',
        name: 'Paul',
        horseIds: [horseId],
        firstDay: day,
        lastDay: day,
        zone: 'UTC',
        url: 'http://localhost/care#0',
      },
    ],
  );
  for (const [name, params, text] of [
    ['People', { horseId }, 'Who has access'],
    ['Invite', { horseId }, 'Create the invitation'],
    ['Member', { memberId }, 'End this access'],
    ['HorseReminders', { horseId }, 'My days'],
    ['CareLinkForm', { horseId }, 'Who it is for'],
    ['CareLink', { linkId: 'link' }, 'Send the link'],
    ['HandOver', { horseId }, 'Costs and expenses'],
    ['Activity', undefined, 'Deleted by others'],
    ['DeleteAccount', undefined, 'Hand a horse over first?'],
  ] as const) {
    await app.goTo(name, params);
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  await app.goTo('Invitation', { token: 'sample' });
  await act(async () =>
    queries.setQueryData(['invitation', 'sample'], {
      riderName: 'Anne',
      horseNames: ['Ulysse'],
      role: 'carer',
    }),
  );
  expect(await screen.findByText('Anne shares Ulysse with you')).toBeOnTheScreen();
});

const [LOG, MANAGE] = [['partner', 'carer'], ['partner']];
const OFFERS = [
  ['HorseDetail', { horseId }, { 'Add care': LOG, 'Edit horse': MANAGE }],
  ['CareEvent', { eventId }, { 'Mark done': LOG, 'Edit care': LOG, Delete: MANAGE }],
  ['CareEventForm', { eventId }, { Cost: MANAGE }],
  ['HorseForm', { horseId }, { 'Delete horse': [] }],
  ['Treatments', { horseId }, { 'Add a treatment': MANAGE }],
  ['Treatment', { treatmentId }, { 'Stop the treatment': MANAGE }],
  ['Rations', { horseId }, { 'Add the ration': MANAGE }],
  ['Journal', { horseId }, { 'Write a note': LOG }],
  ['JournalEntry', { horseId, entryId }, { Save: MANAGE }],
  ['Episode', { episodeId }, { 'Write a note': LOG, Edit: MANAGE }],
  ['Paper', { paperId }, { Delete: MANAGE }],
] as const;

test.each(['partner', 'carer', 'viewer'])('a %s is offered what the role allows', async (role) => {
  const app = await renderSharedHorse(role);
  expect(await screen.findByText('Anne’s horse')).toBeOnTheScreen();
  expect(!!screen.queryByText('Costs')).toBe(role === 'partner');
  for (const [name, params, offers] of OFFERS) {
    await app.goTo(name, params);
    const offered = Object.keys(offers).filter((label) => screen.queryAllByLabelText(label).length > 0);
    expect({ name, offered }).toEqual({
      name,
      offered: Object.keys(offers).filter((label) => offers[label].includes(role)),
    });
  }
});
