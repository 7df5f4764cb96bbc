import { USUAL_KINDS } from '@licol/domain/care/routine';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoutineFields } from '../../../components/care/RoutineFields';
import { Button, FormScreen, Text } from '../../../components/kit';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useRoutinesForm } from '../../../hooks/care/useRoutinesForm';

/** All of a horse's usual routines in one step. */
export function RoutinesScreen({ horseId }: { horseId: string }) {
  const { t } = useTranslation('care');
  const form = useRoutinesForm(horseId);
  return (
    <FormScreen title={t('routines.title')} subtitle={useHorseName(horseId)} form={form}>
      <View className="gap-1">
        <Text variant="title" role="heading">
          {t('routines.question')}
        </Text>
        <Text color="subtle">{t('routines.help')}</Text>
      </View>
      <Button small variant="quiet" icon="add" label={t('routines.addOwn')} onPress={form.addOwn} />
      {USUAL_KINDS.map((kind, index) => (
        <RoutineFields key={kind} control={form.control} horseId={horseId} index={index} />
      ))}
    </FormScreen>
  );
}
