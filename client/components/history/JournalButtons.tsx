import { useTranslation } from 'react-i18next';
import { useJournalActions, type JournalPlace } from '../../hooks/history/useJournal';
import { IconButton } from '../kit';

/** Two round buttons, to sit in a row beside a screen's main one. */
export function JournalButtons(place: JournalPlace) {
  const { t } = useTranslation('history');
  const { writeNote, takePhoto } = useJournalActions(place);
  return (
    <>
      <IconButton icon="create-outline" label={t('journal.writeNote')} onPress={writeNote} />
      <IconButton icon="camera-outline" label={t('journal.takePhoto')} onPress={takePhoto} />
    </>
  );
}
