import { isKept } from '@licol/domain/care/horse';
import { VISIBILITIES, type RideDetails, type rideDetailsSchema } from '@licol/domain/rides/ride';
import { sortBy } from 'es-toolkit/array';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useRecords } from '../../hooks/useRecords';
import { FormChoice, FormText } from '../kit';
import { VISIBILITY_ICONS } from './RideBadge';

export function RideFields({
  control,
}: {
  control: Control<z.input<typeof rideDetailsSchema>, unknown, RideDetails>;
}) {
  const { t } = useTranslation('rides');
  const [visibility = 'private', horseId] = useWatch({ control, name: ['visibility', 'horseId'] });
  const horses = useRecords('horses').filter((horse) => isKept(horse) || horse.id === horseId);
  return (
    <>
      <FormText control={control} name="title" label={t('form.title')} icon="trail-sign-outline" />
      <FormChoice
        control={control}
        name="visibility"
        label={t('form.visibility')}
        hint={t(`form.${visibility}Hint`)}
        options={VISIBILITIES.map((value) => ({
          value,
          label: t(`visibility.${value}`),
          icon: VISIBILITY_ICONS[value],
        }))}
      />
      {horses.length > 0 && (
        <FormChoice
          control={control}
          name="horseId"
          label={t('form.horse')}
          scroll={horses.length > 6}
          options={[
            ...sortBy(horses, ['name']).map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('form.noHorse') },
          ]}
        />
      )}
      <FormText
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionHint')}
        multiline
      />
    </>
  );
}
