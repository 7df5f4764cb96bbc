import { SAVED_PLACE_KINDS } from '@licol/domain/map/savedPlace';
import { sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  EmptyState,
  IconButton,
  IconTile,
  OfflineBanner,
  Screen,
  Section,
  SettingsRow,
  Text,
} from '../../../components/kit';
import { SAVED_PLACE_ICONS } from '../../../components/map/looks';
import { OfflineAreaPanel } from '../../../components/map/OfflineAreaPanel';
import { Row } from '../../../components/map/Row';
import { SavedLoopList } from '../../../components/map/SavedLoopList';
import { useShowOnMap } from '../../../hooks/map/useOrigin';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMemberAction } from '../../../hooks/useMemberAction';
import { useRecords } from '../../../hooks/useRecords';

export function SavedPlacesScreen() {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const show = useShowOnMap();
  const places = sortBy(useRecords('savedPlaces'), [
    ({ kind }) => SAVED_PLACE_KINDS.indexOf(kind),
    'createdAt',
  ]);
  const add = useMemberAction()(() => navigation.navigate('SavedPlaceForm'));

  const header = (
    <>
      <OfflineBanner />
      {places.length === 0 && (
        <EmptyState
          icon="home-outline"
          title={t('saved.emptyTitle')}
          body={t('saved.emptyBody')}
          action={{ label: t('saved.setHome'), onPress: add }}
        />
      )}
      {places.map((place) => (
        <Card key={place.id} className="gap-3">
          <View className="flex-row items-center gap-2 border-b border-hairline pb-3">
            <View className="flex-1">
              <Row
                leading={<IconTile name={SAVED_PLACE_ICONS[place.kind]} tone="brand" />}
                title={place.name}
                details={[t('saved.show')]}
                onPress={() => show({ savedPlaceId: place.id })}
              />
            </View>
            <IconButton
              icon="pencil"
              label={t('saved.editNamed', { name: place.name })}
              onPress={() => navigation.navigate('SavedPlaceForm', { placeId: place.id })}
            />
          </View>
          <OfflineAreaPanel place={place} />
        </Card>
      ))}
      <SettingsRow
        icon="map-marker-alert"
        label={t('note.listTitle')}
        onPress={() => navigation.navigate('OwnNotes')}
      />
      <Section title={t('saved.loops')} />
    </>
  );

  return (
    <Screen
      scroll={false}
      title={t('saved.title')}
      action={<IconButton variant="dark" icon="add" label={t('saved.add')} onPress={add} />}
    >
      <SavedLoopList header={header} empty={<Text color="subtle">{t('saved.noLoops')}</Text>} />
    </Screen>
  );
}
