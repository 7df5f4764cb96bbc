import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';

test('a spreadsheet is imported from Windows-1252, which Expo’s own decoder lacks, and every history screen renders', async () => {
  const { stores, goTo } = await renderApp({ now: '2026-11-20T09:00:00Z' });
  const { records, devices } = stores;
  const { horseId, episodeId, paperId } = await act(() =>
    records.save((batch) => {
      const horseId = batch.create('horses', { name: 'Comète', sex: 'mare' });
      batch.create('measurements', {
        horseId,
        kind: 'temperature',
        value: 39,
        takenAt: '2026-11-01T08:00:00Z',
      });
      const episodeId = batch.create('episodes', { horseId, title: 'Abscess', startedOn: '2026-11-01' });
      batch.create('journalEntries', { horseId, episodeId, mediaId: horseId, notedAt: '2026-11-02T08:00Z' });
      return {
        horseId,
        episodeId,
        paperId: batch.create('papers', { horseId, mediaId: horseId, format: 'pdf' }),
      };
    }),
  );
  const press = async (name: string | RegExp) => {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
  };

  expect(() => new TextDecoder('windows-1252')).toThrow('Unknown encoding');
  const bytes = Buffer.from(
    'Cheval;Soin;Date;Coût\nComète;Véto;25/03/2026;85,50\nComète;Véto;25/12/2026;',
    'latin1',
  );
  devices.pickers.document = async () => ({
    name: 'soins.csv',
    size: bytes.length,
    bytes: async () => bytes,
  });
  await goTo('CareImport');
  await press('Choose a file');
  await press('Import 2 records');
  expect(await screen.findByText('5 records')).toBeOnTheScreen();

  for (const [name, params, axisLabel] of [
    ['Costs', {}, '100'],
    ['Measurements', { horseId, series: 'temperature' }, '38'],
  ]) {
    await goTo(name, params);
    const plot = (await screen.findByRole('img', { name: /^Chart/ })).findAll(
      ({ props }) => props.onLayout,
    )[0];
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
    expect(screen.getByText(axisLabel)).toBeOnTheScreen();
    expect(plot.findAll(({ type }) => type === 'RNSVGRect')).toHaveLength(1);
  }

  for (const [name, params, text] of [
    ['MeasurementForm', { horseId, kind: 'weight' }, 'kg'],
    ['Papers', { horseId }, 'Other paper'],
    ['Paper', { paperId }, /not on this phone yet/],
    ['PaperForm', { paperId }, 'Name this paper'],
    ['StableSheet', { horseId }, 'Daily instructions'],
    ['Export', { horseId }, 'Health record'],
    ['Journal', { horseId }, 'Abscess'],
    ['JournalEntry', { horseId }, 'Part of an episode'],
    ['Episode', { episodeId }, 'Day 2'],
    ['EpisodeForm', { horseId, episodeId }, 'What belongs to it'],
    ['ExpenseForm', {}, 'How often'],
    ['CalendarLink', {}, 'A secret link'],
  ]) {
    await goTo(name, params);
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }

  devices.sharing.shareFile = jest.fn();
  await press(/Export a calendar file/);
  expect(devices.sharing.shareFile.mock.calls[0][0].content).toContain('DTSTART;VALUE=DATE:20261225');
});
