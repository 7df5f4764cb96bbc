import { careOfKind } from '@licol/domain/care/careEvent';
import type { Horse } from '@licol/domain/care/horse';
import { daysBetween } from '@licol/domain/common/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMarkEmpty, usePregnancy } from '../../hooks/care/usePregnancy';
import { useAccess } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { dotted } from '../../utils/dotted';
import { Button } from '../kit';
import { CareRow, Rows } from './CareRow';
import { CARE_ICONS } from './icons';

/** A foal born before this day of the pregnancy seldom lives. */
const EARLIEST_FOALING = 290;

export function PregnancyCard({ horse }: { horse: Horse }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const pregnancy = usePregnancy(horse.id);
  const markEmpty = useMarkEmpty(horse.id);
  const mayLog = useAccess(horse.id).has('log');
  if (!pregnancy) return null;

  const { covering, coveredOn, termOn, foaling, isConfirmed } = pregnancy;
  const count = daysBetween(coveredOn, today);
  const mayFoal = count >= EARLIEST_FOALING;
  const logFoaling = () =>
    foaling
      ? navigation.navigate('VisitDone', { eventId: foaling.id })
      : navigation.navigate('CareEventForm', {
          ...careOfKind('foaling'),
          horseIds: [horse.id],
          status: 'done',
        });

  return (
    <Rows>
      <CareRow
        icon={CARE_ICONS.foaling}
        tone="info"
        title={dotted(t(isConfirmed ? 'mare.inFoal' : 'mare.covered'), t('mare.dayCount', { count }))}
        detail={t('mare.coveredOn', { day: format.day(coveredOn) })}
        status={t('mare.termAbout', { day: format.day(termOn) })}
        onPress={
          mayLog
            ? () => navigation.navigate('CoveringForm', { horseId: horse.id, coveringId: covering.id })
            : undefined
        }
      />
      {mayLog && (!isConfirmed || mayFoal) && (
        <View className="flex-row flex-wrap gap-2 p-3">
          {!isConfirmed && (
            <Button small variant="quiet" label={t('mare.notInFoal')} onPress={markEmpty} className="grow" />
          )}
          {mayFoal && <Button small label={t('mare.foaled')} onPress={logFoaling} className="grow" />}
        </View>
      )}
    </Rows>
  );
}
