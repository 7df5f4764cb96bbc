import type { RideSummary } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRideWords } from '../../hooks/rides/useRideWords';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Card, Icon, Text } from '../kit';
import { RideBadge } from './RideBadge';
import { RidePicture } from './RidePicture';
import { RouteDrawing } from './RouteDrawing';

export function RideCard({ ride }: { ride: RideSummary }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const { isOwn, distance, duration, byline } = useRideWords(ride);
  return (
    <Card flush onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })} className="flex-row">
      <View aria-hidden className="w-20 bg-ink roomy:w-28">
        <View className="absolute inset-0 items-center justify-center">
          {ride.outline.length > 0 ? (
            <RouteDrawing outline={ride.outline} />
          ) : (
            <Icon name="horseshoe" size={36} color="brand" />
          )}
        </View>
        {!!ride.coverMediaId && (
          <RidePicture ownerId={ride.ownerId} mediaId={ride.coverMediaId} label={ride.title} />
        )}
      </View>
      <View className="flex-1 gap-2 p-3.5">
        <RideBadge ride={ride} isOwn={isOwn} />
        <View>
          <Text variant="value" numberOfLines={2}>
            {ride.title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {byline}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <Text variant="value">{distance}</Text>
          <Text variant="caption" className="grow">
            {duration}
          </Text>
          <View
            role="img"
            aria-label={t('likes', { count: ride.likeCount })}
            className="flex-row items-center gap-1"
          >
            <Icon
              name={ride.liked ? 'heart' : 'heart-outline'}
              size={17}
              color={ride.liked ? 'danger' : 'subtle'}
            />
            <Text variant="caption">{ride.likeCount}</Text>
          </View>
        </View>
      </View>
    </Card>
  );
}
