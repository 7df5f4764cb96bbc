import { type Measures } from '@licol/domain/rides/figures';
import { outlineOf } from '@licol/domain/rides/shape';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Figure, FormScreen, Notice } from '../../../components/kit';
import { RecordingPhotos } from '../../../components/rides/RecordingPhotos';
import { RideFields } from '../../../components/rides/RideFields';
import { RouteDrawing } from '../../../components/rides/RouteDrawing';
import { useSaveRideForm } from '../../../hooks/rides/useRideForms';
import { useFormat } from '../../../hooks/useFormat';

function SummaryCard({ lines, distanceM, durationS }: Measures) {
  const { t } = useTranslation('rides');
  const format = useFormat();
  const outline = useMemo(() => outlineOf(lines), [lines]);
  return (
    <View className="flex-row items-center gap-4 rounded-[32px] bg-ink p-3">
      <View className="h-32 w-32 rounded-3xl bg-body">
        {lines.length > 0 && <RouteDrawing outline={outline} />}
      </View>
      <View className="flex-1 gap-3">
        <Figure onDark label={t('figures.distance')} value={format.distance(distanceM)} />
        <Figure onDark label={t('figures.time')} value={format.duration(durationS)} />
      </View>
    </View>
  );
}

export function SaveRideScreen({ thenGoBack }: { thenGoBack?: boolean }) {
  const { t } = useTranslation('rides');
  const { form, measures, discard } = useSaveRideForm(thenGoBack);
  return (
    <FormScreen title={t('form.saveTitle')} form={form} submitLabel={t('form.save')}>
      <SummaryCard {...measures} />
      <RecordingPhotos />
      <RideFields control={form.control} />
      <Notice message={discard.error} />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('discard.confirm')}
        onPress={() => discard.run('unwanted')}
      />
    </FormScreen>
  );
}
