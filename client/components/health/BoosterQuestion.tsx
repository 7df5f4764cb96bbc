import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBoosterAnswer } from '../../hooks/health/useCompetition';
import type { RuledCourse } from '../../hooks/health/useVaccinations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { Button, Text } from '../kit';

/** Asks what came before doses that prove no course, since the next deadline hangs on it. */
export function BoosterQuestion({ horseId, course }: { horseId: string; course: RuledCourse }) {
  const { t } = useTranslation('health');
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const { lastGivenOn } = course;
  const answer = useBoosterAnswer(horseId, course);
  const asked = lastGivenOn ? 'wasBooster' : 'wasVaccinated';

  return (
    <View className="gap-2 rounded-2xl bg-page p-3">
      <Text variant="strong" color="ink">
        {t(`vaccines.${asked}.question`, { day: lastGivenOn && format.day(lastGivenOn) })}
      </Text>
      <Button
        small
        label={t(`vaccines.${asked}.yes`)}
        onPress={() => (lastGivenOn ? answer(lastGivenOn) : navigate('CompetitionForm', { horseId }))}
      />
      <Button small variant="quiet" label={t(`vaccines.${asked}.no`)} onPress={() => answer(null)} />
    </View>
  );
}
