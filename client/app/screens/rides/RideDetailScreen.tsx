import type { Ride } from '@licol/domain/rides/ride';
import { linesOf } from '@licol/domain/rides/shape';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Figure, Notice, OfflineBanner, Text } from '../../../components/kit';
import { MapCanvas, MapWithSheet } from '../../../components/map';
import { LatestComments } from '../../../components/rides/LatestComments';
import { LikeButton } from '../../../components/rides/LikeButton';
import { RideBadge } from '../../../components/rides/RideBadge';
import { RideGallery } from '../../../components/rides/RideGallery';
import { RideTopBar } from '../../../components/rides/RideTopBar';
import { RouteLines } from '../../../components/rides/RouteLines';
import { WithRide } from '../../../components/rides/WithRide';
import { useIsNotYetPrivate, useIsUnsent, useWasRefused } from '../../../hooks/rides/useRides';
import { useRideWords } from '../../../hooks/rides/useRideWords';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberAction } from '../../../hooks/useMemberAction';
import { useOnline } from '../../../hooks/useStores';
import { dotted } from '../../../utils/dotted';

function RideDetail({ ride }: { ride: Ride }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const format = useFormat();
  const online = useOnline();
  const asMember = useMemberAction();
  const wasRefused = useWasRefused(ride.id);
  const { isOwn, isPartlyHidden, distance, byline } = useRideWords(ride);
  const isUnsent = useIsUnsent(ride.id);
  const isStillPublic = useIsNotYetPrivate(ride.id) && !isUnsent && ride.visibility === 'private';
  const { title, track, outline, activity, elevationGainM } = ride;
  const lines = useMemo(() => (track ? linesOf(track) : outline), [track, outline]);
  const area = { centre: { lat: ride.startLat, lng: ride.startLng }, zoom: 12 };

  return (
    <MapWithSheet
      map={(insets) => (
        <MapCanvas insets={insets} focus={outline.length > 0 ? { fit: outline.flat() } : area}>
          <RouteLines lines={lines} />
        </MapCanvas>
      )}
      top={<RideTopBar ride={ride} isOwn={isOwn} />}
      header={
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
      }
      footer={
        <>
          <Notice message={wasRefused && t('detail.refused')} />
          <View className="flex-row gap-2">
            <LikeButton ride={ride} />
            <Button
              label={t('detail.follow')}
              disabled={!track}
              onPress={asMember(() =>
                navigation.navigate('RecordRide', { follow: { title, lines, partlyHidden: isPartlyHidden } }),
              )}
              className="flex-1"
            />
          </View>
        </>
      }
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <RideBadge ride={ride} isOwn={isOwn} />
        <Text variant="caption" className="shrink">
          {dotted(byline, ride.licence)}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-3 rounded-3xl bg-hairline px-4 py-3">
        <Figure label={t('figures.distance')} value={distance} />
        <Figure
          label={t(ride.durationEstimated ? 'figures.estimatedTime' : 'figures.time')}
          value={format.duration(ride.durationS)}
        />
        <Figure
          label={t('figures.climb')}
          value={elevationGainM === null ? '—' : `${format.number(elevationGainM)}\u00a0m`}
        />
      </View>
      <Notice tone="warning" message={isStillPublic && t('detail.stillPublic')} />
      <OfflineBanner />
      <Notice tone="warning" message={activity !== 'horse' && t(`detail.madeFor.${activity}`)} />
      <Notice tone="neutral" icon="eye-off" message={track === null && t('detail.hidden')} />
      <Notice tone="neutral" icon="eye-off" message={isPartlyHidden && !!track && t('detail.partlyHidden')} />
      <Notice tone="neutral" message={track === undefined && !online && t('detail.outlineOnly')} />
      {!!ride.description && <Text selectable>{ride.description}</Text>}
      <RideGallery ride={ride} isOwn={isOwn} />
      {(ride.visibility === 'public' || ride.commentCount > 0) && <LatestComments ride={ride} />}
    </MapWithSheet>
  );
}

export function RideDetailScreen({ rideId }: { rideId: string }) {
  return <WithRide rideId={rideId}>{(ride) => <RideDetail ride={ride} />}</WithRide>;
}
