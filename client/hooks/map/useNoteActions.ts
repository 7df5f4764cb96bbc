import { isOwn, type MapNote } from '@licol/domain/map/pathNote';
import { useTranslation } from 'react-i18next';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useMemberAction } from '../useMemberAction';
import { useToday } from '../useNow';
import { useRecordsWhere } from '../useRecords';
import { useStores } from '../useStores';

export type NoteActions = ReturnType<typeof useNoteActions>;

export function useNoteActions(note: MapNote) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const { pathNotes } = useStores();
  const { done, confirm } = useFeedback();
  const today = useToday();
  const [vote] = useRecordsWhere('noteVotes', 'noteId', note.id);
  const { id } = note;

  async function leaveAfter(message: string, saving: Promise<() => Promise<unknown>>) {
    done(message, await saving);
    navigation.goBack();
  }

  const steps = {
    async confirm() {
      if (isOwn(note)) await pathNotes.markSeen(id);
      else done(t('note.thanks'), await pathNotes.vote(id, 'there'));
    },
    clear: () =>
      isOwn(note)
        ? leaveAfter(t('note.deleted'), pathNotes.remove(id))
        : leaveAfter(t('note.putAway'), pathNotes.vote(id, 'gone')),
    adopt: () => leaveAfter(t('note.savedBlocking'), pathNotes.add({ ...note, blocks: true })),
    async report() {
      const question = { title: t('note.reportTitle'), body: t('note.reportBody'), label: t('note.report') };
      if (await confirm({ ...question, icon: 'flag' }))
        await leaveAfter(t('note.putAway'), pathNotes.vote(id, 'reported'));
    },
  };
  const { run, error } = useAction((step: keyof typeof steps) => steps[step]());

  return {
    run: useMemberAction()(run),
    error,
    isSeenToday: isOwn(note) ? note.seenOn >= today : vote?.verdict === 'there' && vote.day >= today,
  };
}
