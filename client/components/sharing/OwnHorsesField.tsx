import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useHorses } from '../../hooks/care/useHorses';
import { HorsesField } from '../care/HorsesField';

/** Nothing for an owner of one horse. */
export function OwnHorsesField<Values extends FieldValues & { horseIds: string[] }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation('care');
  const { field, fieldState } = useController({ control, name: 'horseIds' as Path<Values> });
  if (useHorses('own').horses.length < 2) return null;
  return (
    <HorsesField
      right="own"
      label={t('event.horses')}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
