import { USUAL_KINDS, type RoutineKind } from '@licol/domain/care/routine';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoutineFields } from '../../../components/care/RoutineFields';
import { FormScreen, Text } from '../../../components/kit';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useRoutinesForm } from '../../../hooks/care/useRoutinesForm';

/** All of a horse's routines in one step, or the one that `kind` names. */
export function RoutinesScreen({ horseId, kind }: { horseId: string; kind?: RoutineKind }) {
  const { t } = useTranslation('care');
  const kinds = kind ? [kind] : USUAL_KINDS;
  const form = useRoutinesForm(horseId, kinds);
  return (
    <FormScreen title={t('routines.title')} subtitle={useHorseName(horseId)} form={form}>
      {!kind && (
        <View className="gap-1">
          <Text variant="title" role="heading">
            {t('routines.question')}
          </Text>
          <Text color="subtle">{t('routines.help')}</Text>
        </View>
      )}
      {kinds.map((each, index) => (
        <RoutineFields key={each} control={form.control} horseId={horseId} index={index} />
      ))}
    </FormScreen>
  );
}
