import type { PlaceCategory } from '@licol/domain/places/place';
import { useTranslation } from 'react-i18next';
import { useSuggestions, useSuggestPlace } from '../../hooks/places/useSuggestions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../kit';

export function PlaceListFooter({
  category,
  isOfferedAbove,
}: {
  category: PlaceCategory;
  isOfferedAbove: boolean;
}) {
  const { t } = useTranslation('places');
  const navigation = useAppNavigation();
  const suggest = useSuggestPlace(category);
  const hasSuggested = useSuggestions().length > 0;
  return (
    <>
      {!isOfferedAbove && <Button small variant="quiet" icon="add" label={t('suggest')} onPress={suggest} />}
      {hasSuggested && (
        <Button
          small
          variant="quiet"
          label={t('own.title')}
          onPress={() => navigation.navigate('Suggestions')}
        />
      )}
    </>
  );
}
