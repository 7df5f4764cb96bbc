import { hasProduct, kindOf, type CareEvent } from '@licol/domain/care/careEvent';
import { keepsBooking } from '@licol/domain/care/visit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProductFields } from '../../../components/care/ProductFields';
import { FormChoice, FormDate, FormScreen, FormText, GoneScreen, Text } from '../../../components/kit';
import { useCareWords } from '../../../hooks/care/useCareWords';
import { useCostFields } from '../../../hooks/care/useCostFields';
import { useVisitEvents } from '../../../hooks/care/useVisitEvents';
import { useVisitOutcomeForm } from '../../../hooks/care/useVisitOutcomeForm';
import { useAccessTo } from '../../../hooks/useAccess';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import { dotted } from '../../../utils/dotted';

function VisitDoneForm({ event, isOnlySeen }: { event: CareEvent; isOnlySeen?: boolean }) {
  const { t } = useTranslation('care');
  const today = useToday();
  const { zone } = useFormat();
  const words = useCareWords();
  const cost = useCostFields();
  const accessTo = useAccessTo();
  const [events] = useState(useVisitEvents(event));
  const form = useVisitOutcomeForm(event, events, isOnlySeen);
  const { control } = form;
  const [seenIds, isCostShared, day] = useWatch({ control, name: ['seenIds', 'isCostShared', 'day'] });
  const seen = events.filter(({ id }) => seenIds.includes(id));
  const priced = seen.filter(({ horseId }) => accessTo(horseId).has('costs'));
  const hasSeveral = events.length > 1;

  return (
    <FormScreen title={t('event.markDone')} form={form} submitLabel={t('event.markDone')}>
      <Text variant="title" role="heading">
        {dotted(words.name(event), event.practitionerName)}
      </Text>
      {hasSeveral && (
        <FormChoice
          multiple
          control={control}
          name="seenIds"
          label={t('event.seen')}
          hint={
            keepsBooking(event, day, zone)
              ? t('event.seenEarlyHint', { moment: words.moment(event) })
              : t('event.seenHint')
          }
          options={events.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <FormDate control={control} name="day" label={t('event.doneOn')} maximumDay={today} />
      {hasProduct(kindOf(event)) && <ProductFields control={control} />}
      {event.subtype === 'egg_count' &&
        seen.map(({ id, name }) => (
          <FormText
            key={id}
            control={control}
            name={`eggs.${id}`}
            label={t('eggs.labelFor', { name })}
            unit={t('eggs.unit')}
            keyboardType="number-pad"
          />
        ))}
      {event.subtype === 'scan' && !hasSeveral && (
        <FormChoice
          control={control}
          name="isEmpty"
          label={t('eggs.label')}
          hint={t('mare.scanHint')}
          options={[
            { value: false, label: t('mare.inFoal') },
            { value: true, label: t('mare.empty') },
          ]}
        />
      )}
      {hasSeveral && priced.length > 0 && (
        <FormChoice {...cost.sharing} control={control} name="isCostShared" />
      )}
      {isCostShared ? (
        <FormText
          {...cost.input}
          control={control}
          name="sharedCost"
          label={t('event.totalCost')}
          hint={t('event.sharedHint')}
        />
      ) : (
        priced.map(({ id, name }) => (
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

export function VisitDoneScreen({ eventId, isOnlySeen }: { eventId: string; isOnlySeen?: boolean }) {
  const { t } = useTranslation('care');
  const event = useRecord('careEvents', eventId);
  return event ? (
    <VisitDoneForm event={event} isOnlySeen={isOnlySeen} />
  ) : (
    <GoneScreen title={t('event.markDone')} />
  );
}
