import { CARE_TYPES } from '@licol/domain/care/careEvent';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HorsesField } from '../../../components/care/HorsesField';
import { KindField } from '../../../components/care/KindField';
import { NoHorses } from '../../../components/care/NoHorses';
import { PractitionerField } from '../../../components/care/PractitionerField';
import { VaccinationFields } from '../../../components/care/VaccinationFields';
import { LeadTimesField } from '../../../components/health/LeadTimesField';
import { FormChoice, FormDate, FormScreen, FormText, Screen, Segments } from '../../../components/kit';
import { useCostFields } from '../../../hooks/care/useCostFields';
import { useHorseName, useHorses } from '../../../hooks/care/useHorses';
import type { VisitDraft } from '../../navigation/careParams';
import { useVisitForm } from '../../../hooks/care/useVisitForm';
import { useToday } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';

type Props = VisitDraft & { eventId?: string };

const NEW_STATUSES = ['planned', 'done'] as const;

function CareEventForm({ eventId, ...draft }: Props) {
  const { t } = useTranslation('care');
  const today = useToday();
  const { horses } = useHorses();
  const cost = useCostFields();
  const [event] = useState(useRecord('careEvents', eventId));
  const form = useVisitForm(event, draft);
  const { control } = form;
  const { errors } = form.formState;
  const [type, status, typedCost] = useWatch({ control, name: ['type', 'status', 'cost'] });
  const { field: horseIds, fieldState: horsesState } = useController({ control, name: 'horseIds' });
  const { field: leads } = useController({ control, name: 'leads' });
  const offersHorses = horses.length > 1 && (!event || status === 'planned');
  const onlyHorse = useHorseName(
    !offersHorses && horseIds.value.length === 1 ? horseIds.value[0] : undefined,
  );

  return (
    <FormScreen title={t(event ? 'event.edit' : 'actions.addCare')} subtitle={onlyHorse} form={form}>
      {!event && (
        <Segments
          options={NEW_STATUSES.map((value) => ({ value, label: t(`event.as.${value}`) }))}
          value={status === 'done' ? status : 'planned'}
          onChange={form.chooseStatus}
        />
      )}
      <KindField
        control={control}
        name="type"
        label={t('event.type')}
        options={CARE_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
      />
      {offersHorses && (
        <HorsesField
          label={t('event.horses')}
          value={horseIds.value}
          onChange={horseIds.onChange}
          error={horsesState.error?.message}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        <FormDate
          control={control}
          name="day"
          label={t('event.day')}
          maximumDay={status === 'done' ? today : undefined}
          className="grow"
        />
        <FormDate control={control} name="time" mode="time" label={t('event.time')} className="grow" />
      </View>
      <PractitionerField control={control} />
      {(type === 'vaccination' || errors.product || errors.batch) && (
        <VaccinationFields control={control} event={event} />
      )}
      {status === 'planned' && <LeadTimesField value={leads.value} onChange={leads.onChange} />}
      <FormText {...cost.input} control={control} name="cost" label={t('event.cost')} />
      {horseIds.value.length > 1 && !!typedCost && (
        <FormChoice {...cost.sharing} hideLabel control={control} name="isCostShared" />
      )}
      <FormText multiline control={control} name="notes" label={t('notes')} />
    </FormScreen>
  );
}

/** The map can lead here before the rider has a horse. */
export function CareEventFormScreen(props: Props) {
  const { t } = useTranslation('care');
  const { horses } = useHorses();
  if (horses.length > 0 || props.eventId || props.horseIds) return <CareEventForm {...props} />;
  return (
    <Screen title={t('actions.addCare')}>
      <NoHorses />
    </Screen>
  );
}
