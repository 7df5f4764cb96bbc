import { daysBetween, type Day } from '@licol/domain/common/time';
import { isGivenWhenNeeded } from '@licol/domain/health/doses';
import { openRounds, roundsOf } from '@licol/domain/health/rounds';
import { plusDays } from '@licol/domain/health/schedule';
import { chunk } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CatchUpRow } from '../../../components/health/CatchUpRow';
import { DoseRound } from '../../../components/health/DoseRound';
import { WhenNeededRow } from '../../../components/health/WhenNeededRow';
import { Card, IconButton, List, Screen, Text } from '../../../components/kit';
import { NothingLogged } from '../../../components/sharing/NothingLogged';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useDoses } from '../../../hooks/health/useDoses';
import { useFormat } from '../../../hooks/useFormat';

/** A long round is cut into cards, so that only those in view are drawn. */
const ROWS_IN_A_CARD = 6;

/** One day's doses. It opens on today, or on `day`, and steps through the days before and ahead. */
export function DosesScreen({ horseId, day: opensOn }: { horseId?: string; day?: Day }) {
  const { t } = useTranslation('health');
  const format = useFormat();
  const { treatments, now, zone, today, earlier, dosesOn } = useDoses(horseId);
  const [day = today, setDay] = useState(opensOn);
  const named = !horseId;
  const rounds = roundsOf(dosesOn(day));
  const open = day > today ? [] : openRounds(rounds, now, zone);
  const away = daysBetween(today, day);
  const near = (['yesterday', 'today', 'tomorrow'] as const)[away + 1];

  const header = (
    <>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-back"
          label={t('doses.dayBefore')}
          onPress={() => setDay(plusDays(day, -1))}
        />
        <View accessible aria-live="polite" className="flex-1 items-center">
          <Text variant="label">
            {near
              ? t(`doses.days.${near}`)
              : t(away > 0 ? 'doses.days.ahead' : 'doses.days.ago', { days: Math.abs(away) })}
          </Text>
          <Text variant="title">{format.day(day, 'weekday')}</Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('doses.dayAfter')}
          onPress={() => setDay(plusDays(day, 1))}
        />
      </View>
      {day === today && <CatchUpRow missed={earlier} onChoose={() => setDay(earlier[0]!.day)} />}
    </>
  );
  const whenNeeded = day === today ? treatments.filter((each) => isGivenWhenNeeded(each, day)) : [];

  return (
    <Screen title={t('doses.title')} subtitle={useHorseName(horseId)} scroll={false}>
      <List
        header={header}
        items={rounds.flatMap((round) =>
          chunk(round, ROWS_IN_A_CARD).map((rows, index) => ({
            round,
            rows,
            isOpen: index === 0 && open.includes(round),
          })),
        )}
        keyOf={({ rows: [first] }) => first!.treatment.id + first!.time}
        renderItem={(part) => (
          <Card className="gap-1">
            <DoseRound {...part} now={now} named={named} />
          </Card>
        )}
        empty={
          whenNeeded.length === 0 && (
            <NothingLogged
              horseId={horseId}
              right="manage"
              icon="pill"
              title={t('doses.emptyTitle')}
              body={t('doses.emptyBody')}
            />
          )
        }
        footer={whenNeeded.map((each) => (
          <WhenNeededRow key={each.id} treatment={each} named={named} />
        ))}
      />
    </Screen>
  );
}
