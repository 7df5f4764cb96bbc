import { toLatLng } from '@licol/domain/common/geo';
import type { NamedLoop } from '@licol/domain/map/savedLoop';
import { GPX_TYPE, writeGpx } from '@licol/domain/rides/writeGpx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeedback } from '../../hooks/useFeedback';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useDevices } from '../../hooks/useStores';
import { Button, IconButton } from '../kit';

export function LoopActions({
  name: title,
  loop,
  children,
}: Pick<NamedLoop, 'name' | 'loop'> & { children?: ReactNode }) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const asMember = useMemberAction();
  const { sharing } = useDevices();
  const { failed } = useFeedback();
  const line = loop.geometry.coordinates;

  const exportGpx = () =>
    sharing
      .shareFile({
        name: `${title}.gpx`,
        mimeType: GPX_TYPE,
        content: writeGpx({ title, segments: [line.map(toLatLng)] }),
      })
      .catch(failed);

  return (
    <View className="flex-row items-center gap-2">
      <Button
        small
        className="flex-1"
        label={t('loop.start')}
        onPress={asMember(() => navigation.navigate('RecordRide', { follow: { title, lines: [line] } }))}
      />
      {children}
      <IconButton icon="share-outline" label={t('loop.export')} onPress={exportGpx} />
    </View>
  );
}
