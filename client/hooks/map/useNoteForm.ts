import {
  isBlocking,
  pathNoteSchema,
  usualHuntingSeason,
  type NoteKind,
  type PathNote,
} from '@licol/domain/map/pathNote';
import { useTranslation } from 'react-i18next';
import type { NoteDraft } from '../../app/navigation/mapParams';
import { useAction } from '../useAction';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useToday } from '../useNow';
import { useStores } from '../useStores';

const KINDS_WITH_A_FORM: NoteKind[] = ['hunting', 'other'];
const schema = pathNoteSchema.omit({ seenOn: true });

/** Saves a note at one tap, or opens the form for a kind that needs more. */
export function useQuickNote() {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const { pathNotes } = useStores();
  const { done } = useFeedback();
  return useAction(async (draft: NoteDraft) => {
    // A glove's second tap can land while the screen is sliding away.
    if (!navigation.isFocused()) return;
    const { kind } = draft;
    if (KINDS_WITH_A_FORM.includes(kind)) return navigation.replace('NoteForm', { draft });
    const undo = await pathNotes.add(draft);
    done(t(isBlocking({ kind, blocks: null }) ? 'note.savedBlocking' : 'note.saved'), undo);
    navigation.goBack();
  });
}

export function useNoteForm(note: PathNote | NoteDraft) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const { pathNotes } = useStores();
  const { done } = useFeedback();
  const today = useToday();
  return useAppForm({
    schema,
    defaultValues: {
      text: '',
      weekdays: [],
      blocks: null,
      ...(note.kind === 'hunting' && usualHuntingSeason(today)),
      ...note,
    },
    async onSubmit(values, edited) {
      if ('id' in note) await pathNotes.change(note.id, edited);
      else done(t('note.saved'), await pathNotes.add(values));
      navigation.goBack();
    },
  });
}
