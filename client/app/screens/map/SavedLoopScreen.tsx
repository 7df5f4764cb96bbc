import { useTranslation } from 'react-i18next';
import { GoneScreen, IconButton, OfflineBanner } from '../../../components/kit';
import { FloatingBack, MapCanvas, MapWithSheet } from '../../../components/map';
import { LoopActions } from '../../../components/map/LoopActions';
import { LoopFacts } from '../../../components/map/LoopFacts';
import { LoopLine } from '../../../components/map/LoopLine';
import { SheetTitle } from '../../../components/map/SheetTitle';
import { useLabels } from '../../../hooks/map/useLabels';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRecord } from '../../../hooks/useRecords';

export function SavedLoopScreen({ loopId }: { loopId: string }) {
  const { t } = useTranslation(['map', 'common']);
  const navigation = useAppNavigation();
  const labels = useLabels();
  const saved = useRecord('savedLoops', loopId);
  if (!saved) return <GoneScreen title={t('saved.loops')} />;
  const { name, mode, loop } = saved;

  return (
    <MapWithSheet
      map={(insets) => (
        <MapCanvas focus={{ fit: loop.geometry.coordinates }} insets={insets}>
          <LoopLine loop={loop} />
        </MapCanvas>
      )}
      top={<FloatingBack />}
      header={
        <SheetTitle title={name} detail={labels.loop(saved)}>
          <IconButton
            icon="pencil"
            label={t('common:edit')}
            onPress={() => navigation.navigate('SavedLoopForm', { loopId })}
          />
        </SheetTitle>
      }
      footer={<LoopActions name={name} loop={loop} />}
    >
      <OfflineBanner />
      <LoopFacts loop={loop} mode={mode} />
    </MapWithSheet>
  );
}
