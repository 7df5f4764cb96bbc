import { isGivenWhenNeeded, doseKey, type DoseSlot } from '@licol/domain/health/doses';
import { openRounds, roundsOf } from '@licol/domain/health/rounds';
import { plusDays } from '@licol/domain/health/schedule';
import { chunk } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDoses } from '../../hooks/health/useDoses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, Card, Text } from '../kit';
import { DoubleDoseWarnings } from '../sharing/DoubleDoseWarnings';
import { CatchUpRow } from './CatchUpRow';
import { DoseRound } from './DoseRound';
import { DoseRow } from './DoseRow';
import { StockWarning } from './StockWarning';
import { WhenNeededRow } from './WhenNeededRow';

/** With more doses than this, only the rounds to do now are listed, this many rows at a time. */
const MOST_ROWS = 4;

const hasToGive = (doses: DoseSlot[]) => doses.some(({ state }) => state === 'open');

/** Nothing for a yard with no treatment under way. */
export function DosesToday({ horseId }: { horseId?: string }) {
  const { t } = useTranslation('health');
  const { navigate } = useAppNavigation();
  const { treatments, now, zone, today, todays, earlier, isBehind, dosesOn } = useDoses(horseId);
  // Yesterday's rows stay once ticked, so that a slip can be unticked and no row moves up.
  const [tickedHere, setTickedHere] = useState<string[]>([]);
  const named = !horseId;
  const seeAll = () => navigate('Doses', { horseId });

  const yesterday = plusDays(today, -1);
  const listed = [...tickedHere, ...(isBehind ? [] : earlier.map(doseKey))];
  const yesterdays =
    listed.length > 0 ? dosesOn(yesterday).filter((dose) => listed.includes(doseKey(dose))) : [];

  const rounds = roundsOf(todays);
  const open = openRounds(rounds, now, zone);
  const toDo = open.some(hasToGive) ? open.filter(hasToGive) : rounds.filter(hasToGive).slice(0, 1);
  const isLong = todays.length > MOST_ROWS;
  const given = todays.filter(({ state }) => state === 'given').length;

  return (
    <>
      <DoubleDoseWarnings horseId={horseId} />
      {todays.length + yesterdays.length > 0 && (
        <Card className="gap-1">
          <View className="flex-row justify-between gap-3">
            <Text variant="label" role="heading" className="shrink">
              {t('doses.title')}
            </Text>
            {todays.length > 0 && (
              <Text variant="label">{t('doses.progress', { given, total: todays.length })}</Text>
            )}
          </View>
          {yesterdays.map((dose) => (
            <DoseRow
              key={doseKey(dose)}
              {...{ dose, now, named }}
              when={t('doses.yesterday', { time: dose.time })}
              onMark={() => setTickedHere([...tickedHere, doseKey(dose)])}
            />
          ))}
          {(isLong ? toDo : rounds).map((round, index) => (
            <View
              key={round[0]!.time}
              className={index + yesterdays.length > 0 ? 'border-t border-line pt-1' : ''}
            >
              <DoseRound
                {...{ round, now, named }}
                rows={chunk(round, MOST_ROWS).find(hasToGive)}
                isOpen={open.includes(round)}
              />
            </View>
          ))}
          {isLong && (
            <Button small variant="quiet" label={t('doses.all', { count: todays.length })} onPress={seeAll} />
          )}
        </Card>
      )}
      {isBehind && (
        <CatchUpRow missed={earlier} onChoose={() => navigate('Doses', { horseId, day: earlier[0]!.day })} />
      )}
      {treatments.map((each) => each.stock && <StockWarning key={each.id} treatment={each} named={named} />)}
      {!!horseId &&
        treatments.map(
          (each) =>
            isGivenWhenNeeded(each, today) && <WhenNeededRow key={each.id} treatment={each} named={false} />,
        )}
    </>
  );
}
