import { homeOf, savedPlaceSchema } from '@licol/domain/map/savedPlace';
import { useTranslation } from 'react-i18next';
import type { PlaceDraft } from '../../app/navigation/mapParams';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useRecord, useRecords } from '../useRecords';
import { useStores } from '../useStores';
import { useOfferArea } from './useOfflineArea';
import { useOrigin } from './useOrigin';

export function useSavedPlaceForm(placeId?: string, draft?: PlaceDraft) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const { savedPlaces } = useStores();
  const { confirmDeletion, failed } = useFeedback();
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

  async function remove(id: string) {
    if (await confirmDeletion({ title: t('saved.deleteTitle'), body: t('saved.deleteBody') }))
      await savedPlaces.remove(id).then(navigation.goBack, failed);
  }

  return { form, remove: place && (() => remove(place.id)) };
}
