import { dayUpTo } from '@licol/domain/care/forms';
import { timeOfDay } from '@licol/domain/common/fields';
import { localTime, momentAt, toInstant } from '@licol/domain/common/time';
import { measurementSchema, type Measurement, type MeasurementKind } from '@licol/domain/history/measurement';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useToday } from '../useNow';
import { useStores } from '../useStores';
import { useWording } from './useWording';

const schema = measurementSchema.pick({ value: true, notes: true }).extend({ time: timeOfDay });

export function useMeasurementForm(horseId: string, kind: MeasurementKind, measurement?: Measurement) {
  const { t, format } = useWording();
  const navigation = useAppNavigation();
  const { records, devices } = useStores();
  const { done, failed } = useFeedback();
  const usualInstant = () => measurement?.takenAt ?? toInstant(devices.clock.now());

  const form = useAppForm({
    schema: schema.extend({ day: dayUpTo(useToday()) }),
    defaultValues: {
      ...localTime(usualInstant(), format.zone),
      value: format.toEdit(measurement?.value),
      notes: measurement?.notes ?? '',
    },
    async onSubmit(values, edited) {
      const isMoved = edited.day || edited.time;
      const takenAt = isMoved ? toInstant(momentAt(values.day, values.time, format.zone)) : usualInstant();
      if (measurement) await records.update('measurements', measurement.id, { ...edited, takenAt });
      else await records.create('measurements', { ...values, horseId, kind, takenAt });
      navigation.goBack();
    },
  });

  async function remove(id: string) {
    const undo = await records.saveUndoable((batch) => batch.remove('measurements', id));
    navigation.goBack();
    done(t('measurements.deleted'), undo);
  }

  return { form, remove: measurement && (() => remove(measurement.id).catch(failed)) };
}
