import { SAVED_PLACE_KINDS } from '@licol/domain/map/savedPlace';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceChips, FormScreen, FormText } from '../../../components/kit';
import { SAVED_PLACE_ICONS } from '../../../components/map/looks';
import { PointPicker } from '../../../components/map/PointPicker';
import { useSavedPlaceForm } from '../../../hooks/map/useSavedPlaceForm';
import type { PlaceDraft } from '../../navigation/mapParams';

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

export function SavedPlaceFormScreen({ placeId, draft }: { placeId?: string; draft?: PlaceDraft }) {
  const { t } = useTranslation('map');
  const { form, remove } = useSavedPlaceForm(placeId, draft);
  const { control, setValue, formState } = form;
  const [lat, lng, kind = 'other'] = useWatch({ control, name: ['lat', 'lng', 'kind'] });

  return (
    <FormScreen title={t(placeId ? 'saved.edit' : 'saved.add')} form={form}>
      <ChoiceChips
        label={t('saved.kind')}
        options={SAVED_PLACE_KINDS.map((value) => ({ value, label: t(`saved.kinds.${value}`) }))}
        value={kind}
        onChange={(next) => {
          if (form.getValues('name') === t(`saved.kinds.${kind}`))
            setValue('name', t(`saved.kinds.${next}`), AS_TYPED);
          setValue('kind', next, AS_TYPED);
        }}
      />
      <FormText control={control} name="name" label={t('saved.name')} />
      <PointPicker
        value={lat === undefined ? null : { lat: Number(lat), lng: Number(lng) }}
        icon={SAVED_PLACE_ICONS[kind]}
        error={(formState.errors.lat ?? formState.errors.lng) && t('saved.pinMissing')}
        onChange={(point) => {
          setValue('lat', point.lat, AS_TYPED);
          setValue('lng', point.lng, AS_TYPED);
        }}
      />
      {remove && (
        <Button variant="destructive" icon="trash-outline" label={t('saved.delete')} onPress={remove} />
      )}
    </FormScreen>
  );
}
