import { WEEKDAYS } from '@licol/domain/health/schedule';
import { isBlocking, MAX_NOTE_TEXT, SHARED_FOR_DAYS, type PathNote } from '@licol/domain/map/pathNote';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormDate, FormScreen, FormText, GoneScreen, SwitchRow } from '../../../components/kit';
import { NOTE_ICONS } from '../../../components/map/looks';
import { PinField } from '../../../components/map/PointPicker';
import { useNoteForm } from '../../../hooks/map/useNoteForm';
import { useNoteWords } from '../../../hooks/map/usePathNotes';
import { useRecord } from '../../../hooks/useRecords';
import type { MapParams, NoteDraft } from '../../navigation/mapParams';

const AS_TYPED = { shouldDirty: true };

function NoteForm({ note }: { note: PathNote | NoteDraft }) {
  const { t } = useTranslation('map');
  const words = useNoteWords();
  const { kind } = note;
  const form = useNoteForm(note);
  const { control, setValue } = form;
  const [lat, lng, blocks = null, shared] = useWatch({ control, name: ['lat', 'lng', 'blocks', 'shared'] });

  return (
    <FormScreen title={t(kind === 'other' ? 'note.title' : `note.kinds.${kind}`)} form={form}>
      {kind === 'hunting' && (
        <>
          <FormChoice
            multiple
            control={control}
            name="weekdays"
            label={t('note.weekdays')}
            hint={t('note.weekdaysHint')}
            options={WEEKDAYS.map((value) => ({ value, label: words.weekday(value) }))}
          />
          <FormDate clearable control={control} name="firstDay" label={t('note.firstDay')} />
          <FormDate
            clearable
            control={control}
            name="lastDay"
            label={t('note.lastDay')}
            hint={t('note.seasonHint')}
          />
        </>
      )}
      <FormText multiline control={control} name="text" label={t('note.text')} maxLength={MAX_NOTE_TEXT} />
      <SwitchRow
        label={t('note.blocks')}
        value={isBlocking({ kind, blocks })}
        onChange={(next) => setValue('blocks', next, AS_TYPED)}
      />
      <SwitchRow
        label={t('note.share')}
        detail={shared ? t('note.sharedFor', { days: SHARED_FOR_DAYS[kind] }) : t('note.private')}
        value={!!shared}
        onChange={(next) => setValue('shared', next, AS_TYPED)}
      />
      <PinField
        focus={{ centre: note, zoom: 16 }}
        value={{ lat: Number(lat), lng: Number(lng) }}
        icon={NOTE_ICONS[kind]}
        onChange={(point) => {
          setValue('lat', point.lat, AS_TYPED);
          setValue('lng', point.lng, AS_TYPED);
        }}
      />
    </FormScreen>
  );
}

export function NoteFormScreen({ noteId, draft }: MapParams['NoteForm']) {
  const { t } = useTranslation('map');
  const [note] = useState(useRecord('pathNotes', noteId) ?? draft);
  return note ? <NoteForm note={note} /> : <GoneScreen title={t('note.title')} />;
}
