import type { Practitioner } from '@licol/domain/care/practitioner';
import type { Place } from '@licol/domain/places/place';
import { useTranslation } from 'react-i18next';
import { useReportPlace, useSuggestPractitioner } from '../../hooks/places/useSuggestions';
import { Button } from '../kit';

export function ReportPlaceButton({ place }: { place: Place }) {
  const { t } = useTranslation('places');
  const { isWaiting, open } = useReportPlace(place);
  return (
    <Button
      small
      variant="quiet"
      icon="flag-outline"
      label={t(isWaiting ? 'own.pending' : 'report')}
      onPress={open}
    />
  );
}

export function SuggestPractitionerButton({ practitioner }: { practitioner: Practitioner }) {
  const { t } = useTranslation('places');
  const { isWaiting, isListed, open } = useSuggestPractitioner(practitioner);
  const offer = practitioner.placeId ? 'reportListing' : 'suggestPractitioner';
  return (
    !isListed && (
      <Button
        small
        variant="quiet"
        icon="map-outline"
        label={t(isWaiting ? 'own.pending' : offer)}
        onPress={open}
      />
    )
  );
}
