import { stableSheetId, stableSheetSchema } from '@licol/domain/history/stableSheet';
import { useRef } from 'react';
import { OutputButtons } from '../../../components/history/DocumentCard';
import { FormText, Notice, Screen, Text } from '../../../components/kit';
import { useExports, type Output } from '../../../hooks/history/useExports';
import { useWording } from '../../../hooks/history/useWording';
import { useAppForm } from '../../../hooks/useAppForm';
import { useRecords } from '../../../hooks/useRecords';
import { useStores } from '../../../hooks/useStores';

export function StableSheetScreen({ horseId }: { horseId: string }) {
  const { t, horse } = useWording();
  const { records } = useStores();
  const { horseDocument } = useExports(horseId);
  const sheets = useRecords('stableSheets');
  const saved = sheets.find((sheet) => sheet.horseId === horseId);
  const output = useRef<Output>('print');

  const { control, submit, reset, getValues, busy, error } = useAppForm({
    schema: stableSheetSchema,
    defaultValues: {
      horseId,
      phone: (saved ?? sheets[0])?.phone ?? '',
      instructions: saved?.instructions ?? '',
    },
    async onSubmit(values) {
      await records.create('stableSheets', values, stableSheetId(horseId));
      reset(getValues());
      await horseDocument('stableSheet', output.current);
    },
  });

  function send(chosen: Output) {
    output.current = chosen;
    return submit();
  }

  return (
    <Screen
      white
      title={t('stableSheet.title')}
      footer={
        <>
          <Notice message={error} />
          <OutputButtons busy={busy} onPress={send} />
        </>
      }
    >
      <Text color="subtle">{t('stableSheet.intro', { horse: horse({ horseId }) })}</Text>
      <FormText
        control={control}
        name="phone"
        label={t('stableSheet.phone')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
      />
      <FormText
        control={control}
        name="instructions"
        label={t('stableSheet.instructions')}
        placeholder={t('stableSheet.example')}
        hint={t('stableSheet.kept')}
        multiline
        numberOfLines={8}
      />
    </Screen>
  );
}
