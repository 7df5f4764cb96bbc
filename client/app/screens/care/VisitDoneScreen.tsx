import type { CareEvent } from '@licol/domain/care/careEvent';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormDate, FormScreen, FormText, GoneScreen, Text } from '../../../components/kit';
import { useCostFields } from '../../../hooks/care/useCostFields';
import { useVisitEvents } from '../../../hooks/care/useVisitEvents';
import { useVisitOutcomeForm } from '../../../hooks/care/useVisitOutcomeForm';
import { useToday } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import { dotted } from '../../../utils/dotted';

function VisitDoneForm({ event }: { event: CareEvent }) {
  const { t } = useTranslation('care');
  const today = useToday();
  const cost = useCostFields();
  const [events] = useState(useVisitEvents(event));
  const form = useVisitOutcomeForm(event, events);
  const { control } = form;
  const [seenIds, isCostShared] = useWatch({ control, name: ['seenIds', 'isCostShared'] });
  const hasSeveral = events.length > 1;

  return (
    <FormScreen title={t('event.markDone')} form={form} submitLabel={t('event.markDone')}>
      <Text variant="title" role="heading">
        {dotted(t(`types.${event.type}`), event.practitionerName)}
      </Text>
      {hasSeveral && (
        <FormChoice
          multiple
          control={control}
          name="seenIds"
          label={t('event.seen')}
          hint={t('event.seenHint')}
          options={events.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <FormDate control={control} name="day" label={t('event.doneOn')} maximumDay={today} />
      {hasSeveral && <FormChoice {...cost.sharing} control={control} name="isCostShared" />}
      {isCostShared ? (
        <FormText
          {...cost.input}
          control={control}
          name="sharedCost"
          label={t('event.totalCost')}
          hint={t('event.sharedHint')}
        />
      ) : (
        events
          .filter(({ id }) => seenIds.includes(id))
          .map(({ id, name }) => (
            <FormText
              {...cost.input}
              key={id}
              control={control}
              name={`costs.${id}`}
              label={t('event.costFor', { name })}
            />
          ))
      )}
    </FormScreen>
  );
}

export function VisitDoneScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation('care');
  const event = useRecord('careEvents', eventId);
  return event ? <VisitDoneForm event={event} /> : <GoneScreen title={t('event.markDone')} />;
}
