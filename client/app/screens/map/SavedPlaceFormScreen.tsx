import { homeOf, SAVED_PLACE_KINDS, savedPlaceSchema } from '@licol/domain/map/savedPlace';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceChips, FormScreen, FormText } from '../../../components/kit';
import { SAVED_PLACE_ICONS } from '../../../components/map/looks';
import { PointPicker } from '../../../components/map/PointPicker';
import { useOfferArea } from '../../../hooks/map/useOfflineArea';
import { useOrigin } from '../../../hooks/map/useOrigin';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRecord, useRecords } from '../../../hooks/useRecords';
import { useStores } from '../../../hooks/useStores';
import type { PlaceDraft } from '../../navigation/mapParams';

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

export function SavedPlaceFormScreen({ placeId, draft }: { placeId?: string; draft?: PlaceDraft }) {
  const { t } = useTranslation(['map', 'common']);
  const navigation = useAppNavigation();
  const { savedPlaces } = useStores();
  const { confirm, failed } = useFeedback();
  const { origin, choose } = useOrigin();
  const offerArea = useOfferArea();
  const place = useRecord('savedPlaces', placeId);
  const hasHome = !!homeOf(useRecords('savedPlaces'));

  const form = useAppForm({
    schema: savedPlaceSchema,
    defaultValues: place ??
      draft ?? {
        name: hasHome
          ? (!origin?.savedPlace && origin?.name) || t('saved.kinds.yard')
          : t('saved.kinds.home'),
        kind: hasHome ? 'yard' : 'home',
        lat: origin?.lat,
        lng: origin?.lng,
      },
    guarded: !placeId || !!place,
    async onSubmit(values, edited) {
      if (placeId) return savedPlaces.update(placeId, edited).then(navigation.goBack);
      const id = await savedPlaces.create(values);
      choose({ savedPlaceId: id });
      navigation.goBack();
      if (values.kind !== 'other') void offerArea({ ...values, id });
    },
  });
  const { control, setValue, formState } = form;
  const [lat, lng, kind = 'other'] = useWatch({ control, name: ['lat', 'lng', 'kind'] });

  async function remove(id: string) {
    const question = {
      title: t('saved.deleteTitle'),
      body: t('saved.deleteBody'),
      label: t('common:delete'),
    };
    if (!(await confirm({ ...question, icon: 'trash', destructive: true }))) return;
    await savedPlaces.remove(id);
    navigation.goBack();
  }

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
      {place && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('saved.delete')}
          onPress={() => remove(place.id).catch(failed)}
        />
      )}
    </FormScreen>
  );
}
