import { DISEASES, type CareEvent } from '@licol/domain/care/careEvent';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useVisitEvents } from '../../hooks/care/useVisitEvents';
import type { VisitFormState } from '../../hooks/care/useVisitForm';
import { DoseWindowWarning } from '../health/DoseWindowWarning';
import { FormChoice } from '../kit';

export function VaccinationFields({
  control,
  event,
}: Pick<VisitFormState, 'control'> & { event?: CareEvent }) {
  const { t } = useTranslation('care');
  const [horseIds, day, diseases = []] = useWatch({ control, name: ['horseIds', 'day', 'diseases'] });
  const events = useVisitEvents(event);
  return (
    <>
      <FormChoice
        multiple
        control={control}
        name="diseases"
        label={t('event.diseases')}
        hint={diseases.length === 0 ? t('event.diseasesHint') : undefined}
        options={DISEASES.map((value) => ({ value, label: t(`diseases.${value}`) }))}
      />
      {!!day &&
        horseIds.map((horseId) => (
          <DoseWindowWarning
            key={horseId}
            horseId={horseId}
            day={day}
            diseases={diseases}
            eventId={events.find((each) => each.horseId === horseId)?.id}
          />
        ))}
    </>
  );
}
