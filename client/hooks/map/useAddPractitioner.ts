import { practitionerSchema, TRADES } from '@licol/domain/care/practitioner';
import { idsOf, type Place } from '@licol/domain/places/place';
import { addPractitioner } from '../../stores/care/practitioners';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useRecords } from '../useRecords';
import { useStores } from '../useStores';
import { useLabels } from './useLabels';

const { name: nameField, phone: phoneField } = practitionerSchema.shape;

/** Puts a place in the practitioner book, once, and opens a care event with it. */
export function useAddPractitioner(place: Place) {
  const stores = useStores();
  const navigation = useAppNavigation();
  const labels = useLabels();
  const trade = TRADES.find((each) => each === place.category) ?? 'other';
  const known = useRecords('practitioners').find(
    (each) =>
      each.trade === trade && (each.placeId ? idsOf(place).includes(each.placeId) : each.name === place.name),
  );

  const action = useAction(async () => {
    const practitionerId =
      known?.id ??
      (await stores.records.save((batch) =>
        addPractitioner(batch, stores, {
          name: labels.place(place).slice(0, nameField.maxLength!),
          trade,
          phone: phoneField.safeParse(place.phone).data,
          notes: place.address,
          placeId: place.sourceId,
        }),
      ));
    navigation.navigate('CareEventForm', { practitionerId, type: trade });
  });
  return { ...action, isKnown: !!known };
}
