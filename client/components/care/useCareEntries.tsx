import { dueGroupOf } from '@licol/domain/care/agenda';
import { useTranslation } from 'react-i18next';
import { useHorseCare } from '../../hooks/care/useHorseCare';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecord } from '../../hooks/useRecords';
import { IconButton, Section } from '../kit';
import { Rows } from './CareRow';
import { DueRow } from './DueRow';
import { OfferCard } from './OfferCard';
import { block } from './SectionedList';
import { useVisitSections } from './useVisitSections';

/** A horse's Care tab: what is booked, its routines, then its past. */
export function useCareEntries(horseId: string) {
  const horse = useRecord('horses', horseId);
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const { events, dues } = useHorseCare(horseId);
  const { ahead, past } = useVisitSections(events, { ofHorse: true });
  if (horse?.archiveReason) return [...ahead, ...past];

  const editRoutines = () => navigation.navigate('Routines', { horseId });
  const routines =
    dues.length > 0 ? (
      <Section
        title={t('routines.title')}
        action={<IconButton icon="options-outline" label={t('routines.edit')} onPress={editRoutines} />}
      >
        <Rows>
          {dues.map((due) => (
            <DueRow key={due.routine.id} ofHorse group={dueGroupOf([due])} />
          ))}
        </Rows>
      </Section>
    ) : (
      <OfferCard
        icon="repeat"
        title={t('routines.offerTitle')}
        body={t('routines.offerBody')}
        action={{ label: t('routines.setUp'), onPress: editRoutines }}
      />
    );

  return [...ahead, block('routines', routines), ...past];
}
