import type { Episode } from '@licol/domain/history/episode';
import { xor } from 'es-toolkit/array';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field, FormDate, FormScreen, FormText, GoneScreen, SwitchRow } from '../../../components/kit';
import { useEpisodeForm } from '../../../hooks/history/useEpisodeForm';
import { useWording } from '../../../hooks/history/useWording';
import { useToday } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import { dotted } from '../../../utils/dotted';
import { entryWords } from '../../../utils/history/entryWords';

const LONGEST_HINT = 60;

function EpisodeForm({ horseId, saved }: { horseId: string; saved?: Episode }) {
  const wording = useWording();
  const { t, format } = wording;
  const { form, offered } = useEpisodeForm(horseId, saved);
  const { control } = form;
  const { value: recordIds, onChange } = useController({ control, name: 'recordIds' }).field;
  const day = { control, maximumDay: useToday(), className: 'grow' };
  return (
    <FormScreen title={t('episodes.title')} subtitle={wording.horse({ horseId })} form={form}>
      <FormText
        control={control}
        name="title"
        label={t('episodes.name')}
        placeholder={t('episodes.example')}
        autoFocus={!saved}
      />
      <View className="flex-row flex-wrap gap-3">
        <FormDate {...day} name="startedOn" label={t('episodes.startedOn')} />
        <FormDate {...day} name="endedOn" label={t('episodes.endedOn')} clearable />
      </View>
      {offered.length > 0 && (
        <Field label={t('episodes.gather')}>
          {offered.map((entry) => {
            const { title, day: on, notes } = entryWords(entry, wording);
            const { id } = entry.record;
            const hint = notes.length > LONGEST_HINT ? `${notes.slice(0, LONGEST_HINT)}…` : notes;
            return (
              <SwitchRow
                key={id}
                label={title}
                detail={dotted(format.day(on, 'short'), hint)}
                value={recordIds.includes(id)}
                onChange={() => onChange(xor(recordIds, [id]))}
              />
            );
          })}
        </Field>
      )}
      <FormText control={control} name="notes" label={t('episodes.summary')} multiline />
    </FormScreen>
  );
}

export function EpisodeFormScreen({ horseId, episodeId }: { horseId: string; episodeId?: string }) {
  const { t } = useWording();
  const saved = useRecord('episodes', episodeId);
  if (episodeId && !saved) return <GoneScreen title={t('episodes.title')} />;
  return <EpisodeForm horseId={horseId} saved={saved} />;
}
