import { FASTEST_PACE, SLOWEST_PACE } from '@licol/domain/routing/query';
import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLabels } from '../../hooks/map/useLabels';
import type { LoopFinder } from '../../hooks/map/useLoopFinder';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useNow';
import { Button, DateField, Field } from '../kit';
import { Stepper } from './Stepper';

const PACES = range(2 * SLOWEST_PACE, 2 * FASTEST_PACE + 1).map((halves) => halves / 2);

export function LoopSettings({ finder }: { finder: LoopFinder }) {
  const { t } = useTranslation('map');
  const labels = useLabels();
  const navigation = useAppNavigation();
  const today = useToday();
  const { mode, day } = finder.rules;
  const pace = finder.paces[mode];
  const isByHand = mode in finder.byHand;
  const source = isByHand ? 'byHand' : mode === 'horse' && finder.isFromRides ? 'fromRides' : 'walk';
  return (
    <>
      <DateField
        label={t('steer.day')}
        hint={t('steer.dayHint')}
        value={day}
        minimumDay={today}
        onChange={(next) => finder.steer({ day: next })}
      />
      <Field label={t('steer.pace')}>
        <View className="rounded-full border border-line">
          <Stepper
            value={labels.pace(pace)}
            detail={t(`steer.paceFrom.${source}`)}
            less={{ label: t('steer.slower'), to: PACES.findLast((each) => each < pace) }}
            more={{ label: t('steer.faster'), to: PACES.find((each) => each > pace) }}
            onChange={finder.setPace}
          />
        </View>
      </Field>
      {isByHand && (
        <Button
          small
          variant="quiet"
          label={t('steer.resetPace', { pace: labels.pace(finder.usual[mode]) })}
          onPress={() => finder.setPace(null)}
        />
      )}
      <Button
        small
        variant="quiet"
        icon="map-marker-alert"
        label={t('note.listTitle')}
        onPress={() => navigation.navigate('OwnNotes')}
      />
    </>
  );
}
