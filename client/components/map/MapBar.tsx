import { MAP_CATEGORIES } from '@licol/domain/map/nearby';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { shadows } from '../../constants/tokens';
import type { MapBrowser } from '../../hooks/map/useMapBrowser';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ChoiceChips, Icon, IconButton, Text } from '../kit';
import { CATEGORY_ICONS } from './looks';

export function MapBar({ browser: { origin, isOnRider, category, setCategory } }: { browser: MapBrowser }) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const around = origin && (origin.name ?? t(isOnRider ? 'aroundMe' : 'thisArea'));
  return (
    <>
      <View className="flex-row gap-2">
        <Pressable
          role="button"
          aria-label={[t('search.open'), around].filter(Boolean).join('. ')}
          onPress={() => navigation.navigate('MapSearch')}
          style={shadows.floating}
          className="min-h-12 flex-1 flex-row items-center gap-2 rounded-full bg-white px-4 active:bg-hairline"
        >
          <Icon name="search" />
          <Text variant="strong" color={around ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
            {around ?? t('search.open')}
          </Text>
        </Pressable>
        <IconButton
          variant="floating"
          icon="bookmark-outline"
          label={t('saved.title')}
          onPress={() => navigation.navigate('SavedPlaces')}
        />
      </View>
      <ChoiceChips
        scroll
        label={t('show')}
        options={MAP_CATEGORIES.map((value) => ({
          value,
          label: t(`categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={category}
        onChange={setCategory}
      />
    </>
  );
}
