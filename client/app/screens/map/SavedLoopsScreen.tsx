import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, OfflineBanner, Screen } from '../../../components/kit';
import { SavedLoopList } from '../../../components/map/SavedLoopList';
import { usePlanRide } from '../../../hooks/map/usePlanRide';

export function SavedLoopsScreen() {
  const { t } = useTranslation('map');
  const { findLoop, draw } = usePlanRide();
  const footer = (
    <View className="flex-row gap-2">
      <Button small variant="quiet" className="flex-1" label={t('draw.title')} {...draw} />
      <Button small className="flex-1" label={t('loop.find')} {...findLoop} />
    </View>
  );
  return (
    <Screen scroll={false} title={t('saved.loops')} footer={footer}>
      <SavedLoopList
        header={<OfflineBanner />}
        empty={
          <EmptyState icon="bookmark-outline" title={t('saved.noLoopsTitle')} body={t('saved.noLoops')} />
        }
      />
    </Screen>
  );
}
