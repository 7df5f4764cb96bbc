import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RuledCourse } from '../../hooks/health/useVaccinations';
import { useAccess } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { Badge, Button, Card, Figure, Text } from '../kit';
import { BoosterQuestion } from './BoosterQuestion';
import { DoseWindowWarning } from './DoseWindowWarning';
import { VerdictRow } from './VerdictRow';

/** Whether the horse may compete today as far as one disease goes, and its next dose. */
export function StandingCard({ horseId, course }: { horseId: string; course: RuledCourse }) {
  const { t } = useTranslation(['health', 'care']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const { has } = useAccess(horseId);
  const { disease, standing, bookedOn, expected } = course;
  const { competes, nextDose } = standing;
  const step = t(`vaccines.steps.${nextDose?.step ?? 'first'}`);
  const suggested = nextDose && nextDose.suggested > today ? nextDose.suggested : undefined;
  const limits = nextDose && {
    from: nextDose.from && format.day(nextDose.from, 'short'),
    until: format.day(nextDose.until),
  };
  const book = () =>
    navigation.navigate('CareEventForm', {
      horseIds: [horseId],
      type: 'vaccination',
      diseases: [disease],
      day: suggested,
    });

  const verdict = (
    <VerdictRow
      label={`${t(`vaccines.ruleSets.${expected.ruleSet}`)} · ${t(`care:diseases.${disease}`)}`}
      standing={standing}
    />
  );
  if (standing.verdict === 'unknown') {
    return (
      <Card className="gap-4">
        {verdict}
        {has('manage') && <BoosterQuestion horseId={horseId} course={course} />}
      </Card>
    );
  }

  return (
    <Card className="gap-4">
      {verdict}
      {competes && (
        <View className="flex-row flex-wrap gap-3 rounded-2xl bg-page p-3">
          <Figure label={t('vaccines.competesFrom')} value={format.day(competes.from)} className="grow" />
          <Figure label={t('vaccines.competesUntil')} value={format.day(competes.until)} className="grow" />
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="shrink grow basis-44">
          <Figure
            label={step}
            value={limits ? t(limits.from ? 'vaccines.window' : 'vaccines.by', limits) : t('vaccines.anyDay')}
          />
          {!!suggested && (
            <Text variant="caption">{t('vaccines.suggested', { day: format.day(suggested) })}</Text>
          )}
        </View>
        {bookedOn ? (
          <Badge
            tone="info"
            icon="calendar"
            label={t('vaccines.booked', { day: format.day(bookedOn, 'short') })}
          />
        ) : (
          has('log') && (
            <Button
              small
              label={t('care:actions.book')}
              spokenLabel={`${t('care:actions.book')}, ${step}, ${t(`care:diseases.${disease}`)}`}
              onPress={book}
              className="min-w-20 grow"
            />
          )
        )}
      </View>
      {!!bookedOn && <DoseWindowWarning horseId={horseId} day={bookedOn} diseases={[disease]} />}
    </Card>
  );
}
