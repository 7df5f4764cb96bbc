import { toLatLng } from '@licol/domain/common/geo';
import { toFollow, type NamedLoop } from '@licol/domain/map/savedLoop';
import { GPX_TYPE, writeGpx } from '@licol/domain/rides/writeGpx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeedback } from '../../hooks/useFeedback';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useDevices } from '../../hooks/useStores';
import { Button, IconButton } from '../kit';

/** With no route yet, it is disabled. */
export function ExportButton({ named }: { named: NamedLoop | null }) {
  const { t } = useTranslation('map');
  const { sharing } = useDevices();
  const { failed } = useFeedback();
  const exportGpx = ({ name: title, loop }: NamedLoop) =>
    sharing
      .shareFile({
        name: `${title}.gpx`,
        mimeType: GPX_TYPE,
        content: writeGpx({ title, segments: [loop.geometry.coordinates.map(toLatLng)] }),
      })
      .catch(failed);
  return (
    <IconButton
      icon="share-outline"
      label={t('loop.export')}
      disabled={!named}
      onPress={() => exportGpx(named!)}
    />
  );
}

export function LoopActions({ named, children }: { named: NamedLoop | null; children?: ReactNode }) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const asMember = useMemberAction();
  return (
    <View className="flex-row items-center gap-2">
      <Button
        small
        className="flex-1"
        label={t('loop.start')}
        disabled={!named}
        onPress={asMember(() => navigation.navigate('RecordRide', { follow: toFollow(named!) }))}
      />
      {children}
      <ExportButton named={named} />
    </View>
  );
}
