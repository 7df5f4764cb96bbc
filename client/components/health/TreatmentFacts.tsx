import { doseCount, phaseOn } from '@licol/domain/health/doses';
import { stepOn, type Treatment } from '@licol/domain/health/steps';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTicks, useTreatmentWords } from '../../hooks/health/useTreatments';
import { useToday } from '../../hooks/useNow';
import { dotted } from '../../utils/dotted';
import { Figure, Text } from '../kit';

export function TreatmentFacts({ treatment }: { treatment: Treatment }) {
  const { t } = useTranslation('health');
  const words = useTreatmentWords();
  const ticks = useTicks(treatment);
  const today = useToday();
  const { withdrawalDays, prescription, givenBy, notes, steps } = treatment;
  const given = ticks.filter(({ state }) => state === 'given').length;
  const total = useMemo(() => doseCount(treatment, ticks), [treatment, ticks]);
  const underWay = phaseOn(treatment, today) === 'current' && stepOn(treatment, today);
  const route = words.route(treatment);
  const facts = [
    [route ? 'given' : 'done', total ? t('doses.progress', { given, total }) : String(given)],
    ['route', route],
    ['withdrawal', withdrawalDays !== null && t('lead.days', { count: withdrawalDays })],
    ['prescription', prescription],
    ['givenBy', givenBy],
  ] as const;

  return (
    <>
      {steps.length > 1 &&
        steps.map((step) => (
          <View
            key={step.id}
            accessible
            className={`border-l-4 pl-3 ${step === underWay ? 'border-brand' : 'border-line'}`}
          >
            <Text variant="strong" color="ink">
              {words.regimen(step)}
            </Text>
            <Text variant="caption">{dotted(step === underWay && t('steps.now'), words.days(step))}</Text>
          </View>
        ))}
      <View className="flex-row flex-wrap gap-3 rounded-2xl bg-page p-3">
        {facts.map(
          ([fact, value]) =>
            !!value && (
              <Figure
                key={fact}
                label={t(`treatments.${fact}`)}
                value={value}
                className="min-w-[45%] max-w-full"
              />
            ),
        )}
      </View>
      {!!notes && <Text>{notes}</Text>}
    </>
  );
}
