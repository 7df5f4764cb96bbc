import type { Measurement, MeasurementKind } from '@licol/domain/history/measurement';
import { View } from 'react-native';
import { MEASUREMENT_ICONS } from '../../../components/history/icons';
import { FormDate, FormScreen, FormText, GoneScreen, IconButton } from '../../../components/kit';
import { useMeasurementForm } from '../../../hooks/history/useMeasurementForm';
import { useWording } from '../../../hooks/history/useWording';
import { useToday } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';

interface Props {
  horseId: string;
  kind: MeasurementKind;
}

function MeasurementForm({ horseId, kind, saved }: Props & { saved?: Measurement }) {
  const { t, horse, measurement } = useWording();
  const today = useToday();
  const { form, remove } = useMeasurementForm(horseId, kind, saved);
  const { control } = form;
  return (
    <FormScreen
      title={measurement(kind)}
      subtitle={horse({ horseId })}
      form={form}
      action={remove && <IconButton icon="trash-outline" label={t('common:delete')} onPress={remove} />}
    >
      <FormText
        control={control}
        name="value"
        label={measurement(kind)}
        icon={MEASUREMENT_ICONS[kind]}
        unit={t(`measurements.units.${kind}`)}
        inputMode="decimal"
        autoFocus={!saved}
      />
      <View className="flex-row flex-wrap gap-3">
        <FormDate
          control={control}
          name="day"
          label={t('columns.date')}
          maximumDay={today}
          className="grow"
        />
        <FormDate control={control} name="time" mode="time" label={t('measurements.time')} className="grow" />
      </View>
      <FormText control={control} name="notes" label={t('columns.notes')} multiline />
    </FormScreen>
  );
}

export function MeasurementFormScreen({ measurementId, ...props }: Props & { measurementId?: string }) {
  const { t } = useWording();
  const saved = useRecord('measurements', measurementId);
  if (measurementId && !saved) return <GoneScreen title={t('measurements.title')} />;
  return <MeasurementForm {...props} saved={saved} />;
}
