import { creditIn } from '@licol/domain/places/credit';
import { isYard, type Place } from '@licol/domain/places/place';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, IconTile, Notice, Text } from '../../../components/kit';
import { FloatingBack, MapCanvas, MapMarker, MapWithSheet } from '../../../components/map';
import { CATEGORY_ICONS } from '../../../components/map/looks';
import { Row } from '../../../components/map/Row';
import { SheetTitle } from '../../../components/map/SheetTitle';
import { ReportPlaceButton } from '../../../components/places/SuggestionButtons';
import { YardActions } from '../../../components/places/YardActions';
import { usePhoneLink, useSpacedPhone } from '../../../hooks/care/usePractitioners';
import { useAddPractitioner } from '../../../hooks/map/useAddPractitioner';
import { useDirections } from '../../../hooks/map/useDirections';
import { useLabels } from '../../../hooks/map/useLabels';
import { useFormat } from '../../../hooks/useFormat';
import { useLargeText } from '../../../hooks/useLargeText';
import { useMemberAction } from '../../../hooks/useMemberAction';
import { dotted } from '../../../utils/dotted';

export function PlaceDetailScreen({ place }: { place: Place }) {
  const { t } = useTranslation(['map', 'places']);
  const { language } = useFormat();
  const name = useLabels().place(place);
  const phoneLink = usePhoneLink();
  const spaced = useSpacedPhone();
  const directions = useDirections();
  const asMember = useMemberAction();
  const isTight = useLargeText();
  const add = useAddPractitioner(place);
  const { category, categories, address, town, phone, equine, townOnly, rangeKm } = place;
  const kinds = dotted(...categories.map((each) => t(`unnamed.${each}`)));
  const evidence = equine ? 'equine' : 'general';
  const goThere = { icon: 'navigate', label: t('directions'), onPress: () => directions(place) } as const;

  return (
    <MapWithSheet
      map={(insets) => (
        <MapCanvas focus={{ centre: place, zoom: townOnly ? 10 : 14 }} insets={insets}>
          <MapMarker at={place} icon={CATEGORY_ICONS[category]} label={name} />
        </MapCanvas>
      )}
      top={<FloatingBack />}
      header={<SheetTitle title={name} detail={name.startsWith(kinds) ? undefined : kinds} />}
      footer={
        <>
          <Notice message={add.error} />
          <View className="flex-row items-center gap-2">
            {!townOnly &&
              (isTight ? <IconButton {...goThere} /> : <Button small variant="quiet" {...goThere} />)}
            <Button
              small
              className="flex-1"
              label={t(add.isKnown ? 'place.book' : 'place.add')}
              busy={add.busy}
              onPress={asMember(add.run)}
            />
          </View>
        </>
      }
    >
      {!!phone && (
        <Row
          leading={<IconTile name="call" tone="success" />}
          title={spaced(phone)}
          details={[t('place.call')]}
          onPress={() => phoneLink('tel', phone)}
        />
      )}
      <Row
        leading={<IconTile name="location" />}
        title={address ?? town ?? t('place.noAddress')}
        details={[
          rangeKm
            ? t('places:travels', { km: rangeKm })
            : !address && town && t(townOnly ? 'places:townOnly' : 'place.noAddress'),
        ]}
      />
      {category === 'vet' && (
        <Row
          leading={<IconTile name={equine ? 'horse-variant' : 'help'} tone={equine ? 'brand' : 'neutral'} />}
          title={t(`place.${evidence}`)}
          details={[t(`place.${evidence}Why`)]}
        />
      )}
      {isYard(place) && <YardActions place={place} />}
      <Text variant="caption">
        {place.sample ? t('sampleNote') : t('place.source', { source: creditIn(place.source, language) })}
      </Text>
      <ReportPlaceButton place={place} />
    </MapWithSheet>
  );
}
