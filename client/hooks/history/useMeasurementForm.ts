import { measurementSchema, type Measure, type Measurement } from '@licol/domain/history/measurement';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useStores } from '../useStores';
import { useDeleteAndLeave } from './useDeleteAndLeave';
import { useMomentFields } from './useMomentFields';
import { useWording } from './useWording';

const schema = measurementSchema.omit({ horseId: true, takenAt: true });

export interface NewMeasurement extends Partial<Measure> {
  horseId: string;
  episodeId?: string | null;
}

export function useMeasurementForm(opened: NewMeasurement, saved?: Measurement) {
  const { t, format } = useWording();
  const navigation = useAppNavigation();
  const { records } = useStores();
  const moment = useMomentFields(saved?.takenAt);
  const { horseId, kind = 'temperature', name, unit, episodeId = null } = saved ?? opened;

  const form = useAppForm({
    schema: schema.extend(moment.shape),
    defaultValues: {
      ...moment.defaults,
      kind,
      episodeId,
      name: name ?? '',
      unit: unit ?? '',
      value: format.toEdit(saved?.value),
      notes: saved?.notes ?? '',
    },
    async onSubmit(values, edited) {
      const takenAt = moment.instantOf(values, edited);
      const unnamed = values.kind !== 'other' && { name: null, unit: null };
      if (saved) await records.update('measurements', saved.id, { ...edited, takenAt });
      else await records.create('measurements', { ...values, ...unnamed, horseId, takenAt });
      navigation.goBack();
    },
  });

  return { form, remove: useDeleteAndLeave('measurements', saved?.id, t('measurements.deleted')) };
}
