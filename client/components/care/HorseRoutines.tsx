import { dueGroupOf } from '@licol/domain/care/agenda';
import { useTranslation } from 'react-i18next';
import { useHorseCare } from '../../hooks/care/useHorseCare';
import { useOwnerName } from '../../hooks/care/useHorses';
import { useAccess } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton, Section, Text } from '../kit';
import { Rows } from './CareRow';
import { DueRow } from './DueRow';
import { OfferCard } from './OfferCard';

export function HorseRoutines({ horseId }: { horseId: string }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const { dues } = useHorseCare(horseId);
  const mayEdit = useAccess(horseId).has('manage');
  const owner = useOwnerName(horseId);
  const edit = () => navigation.navigate('Routines', { horseId });

  if (dues.length === 0 && mayEdit) {
    return (
      <OfferCard
        icon="repeat"
        title={t('routines.offerTitle')}
        body={t('routines.offerBody')}
        action={{ label: t('routines.setUp'), onPress: edit }}
      />
    );
  }
  return (
    <Section
      title={t('routines.title')}
      action={mayEdit && <IconButton icon="options-outline" label={t('routines.edit')} onPress={edit} />}
    >
      {dues.length === 0 ? (
        <Text color="subtle">{t('routines.noneSet', { name: owner })}</Text>
      ) : (
        <Rows>
          {dues.map((due) => (
            <DueRow key={due.routine.id} ofHorse group={dueGroupOf([due])} />
          ))}
        </Rows>
      )}
    </Section>
  );
}
