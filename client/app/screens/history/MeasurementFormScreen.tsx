import { allSeriesOf, MEASUREMENT_KINDS, type Measurement } from '@licol/domain/history/measurement';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Suggestions } from '../../../components/care/Suggestions';
import { EpisodeField } from '../../../components/history/EpisodeField';
import { MEASUREMENT_ICONS } from '../../../components/history/icons';
import { MomentFields } from '../../../components/history/MomentFields';
import { FormChoice, FormScreen, FormText, GoneScreen, IconButton } from '../../../components/kit';
import { useMeasurementForm, type NewMeasurement } from '../../../hooks/history/useMeasurementForm';
import { useWording } from '../../../hooks/history/useWording';
import { useRecord, useRecordsWhere } from '../../../hooks/useRecords';

const KINDS = [...MEASUREMENT_KINDS, 'other'] as const;

function MeasurementForm({ opened, saved }: { opened: NewMeasurement; saved?: Measurement }) {
  const { t, horse, measurement, readingUnit } = useWording();
  const { form, remove } = useMeasurementForm(opened, saved);
  const { control, setValue } = form;
  const [kind, name, unit] = useWatch({ control, name: ['kind', 'name', 'unit'] });
  const named = allSeriesOf(useRecordsWhere('measurements', 'kind', 'other')).map(([latest]) => ({
    name: latest!.name!,
    unit: latest!.unit ?? '',
  }));
  const isOwn = kind === 'other';

  return (
    <FormScreen
      title={opened.kind && !isOwn ? measurement(kind) : t('columns.measurement')}
      subtitle={horse(opened)}
      form={form}
      action={remove && <IconButton icon="trash-outline" label={t('common:delete')} onPress={remove} />}
    >
      {!opened.kind && !saved && (
        <FormChoice
          control={control}
          name="kind"
          label={t('papers.kind')}
          options={KINDS.map((value) => ({ value, label: measurement(value) }))}
        />
      )}
      {isOwn && (
        <>
          <View className="flex-row gap-3">
            <FormText
              control={control}
              name="name"
              label={t('measurements.name')}
              placeholder="ACTH"
              autoFocus={!saved && !opened.name}
              className="flex-[3]"
            />
            <FormText
              control={control}
              name="unit"
              label={t('measurements.unit')}
              placeholder="pg/ml"
              autoCapitalize="none"
              autoCorrect={false}
              className="flex-[2]"
            />
          </View>
          <Suggestions
            items={named}
            typed={name ?? ''}
            onPick={(picked) => {
              setValue('name', picked.name, { shouldDirty: true, shouldValidate: true });
              setValue('unit', picked.unit, { shouldDirty: true });
            }}
          />
        </>
      )}
      <FormText
        control={control}
        name="value"
        label={isOwn ? t('columns.value') : measurement(kind)}
        icon={MEASUREMENT_ICONS[kind]}
        unit={readingUnit({ kind, unit })}
        inputMode="decimal"
        autoFocus={!saved && !!opened.kind && (!isOwn || !!opened.name)}
      />
      <MomentFields control={control} />
      <EpisodeField control={control} name="episodeId" horseIds={[opened.horseId]} />
      <FormText control={control} name="notes" label={t('columns.notes')} multiline />
    </FormScreen>
  );
}

export function MeasurementFormScreen({
  measurementId,
  ...opened
}: NewMeasurement & { measurementId?: string }) {
  const { t } = useWording();
  const saved = useRecord('measurements', measurementId);
  if (measurementId && !saved) return <GoneScreen title={t('measurements.title')} />;
  return <MeasurementForm opened={opened} saved={saved} />;
}
