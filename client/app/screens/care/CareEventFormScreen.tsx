import { hasProduct, type CareKind } from '@licol/domain/care/careEvent';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CareKindFields } from '../../../components/care/CareKindFields';
import { HorsesField } from '../../../components/care/HorsesField';
import { CARE_ICONS } from '../../../components/care/icons';
import { NoHorses } from '../../../components/care/NoHorses';
import { PractitionerField } from '../../../components/care/PractitionerField';
import { ProductFields } from '../../../components/care/ProductFields';
import { TitleField } from '../../../components/care/TitleField';
import { VaccinationFields } from '../../../components/care/VaccinationFields';
import { LeadTimesField } from '../../../components/health/LeadTimesField';
import { ShowCheck } from '../../../components/health/ShowCheck';
import { EpisodeField } from '../../../components/history/EpisodeField';
import {
  FormChoice,
  FormDate,
  FormScreen,
  FormText,
  Screen,
  Segments,
  SwitchRow,
} from '../../../components/kit';
import { useCostFields } from '../../../hooks/care/useCostFields';
import { useHorseName, useHorses } from '../../../hooks/care/useHorses';
import { useAccessTo } from '../../../hooks/useAccess';
import type { VisitDraft } from '../../navigation/careParams';
import { useVisitForm } from '../../../hooks/care/useVisitForm';
import { useToday } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';

type Props = VisitDraft & { eventId?: string };

const NEW_STATUSES = ['planned', 'done'] as const;
/** These say little without a title, so the form asks for it first. For the others it comes last. */
const BROAD_KINDS: readonly CareKind[] = ['vet', 'show', 'other'];

function CareEventForm({ eventId, ...draft }: Props) {
  const { t } = useTranslation('care');
  const today = useToday();
  const { horses } = useHorses('log');
  const accessTo = useAccessTo();
  const [event] = useState(useRecord('careEvents', eventId));
  const form = useVisitForm(event, draft);
  const { control } = form;
  const cost = useCostFields({ isForOneHorse: form.hasOtherHorses });
  const { errors } = form.formState;
  const [kind, status, day, typedCost] = useWatch({ control, name: ['kind', 'status', 'day', 'cost'] });
  const { field: allDay } = useController({ control, name: 'allDay' });
  const { field: horseIds, fieldState: horsesState } = useController({ control, name: 'horseIds' });
  const { field: leads } = useController({ control, name: 'leads' });
  const offersHorses = horses.length > 1 && (!event || status === 'planned');
  const onlyHorse = useHorseName(
    !offersHorses && horseIds.value.length === 1 ? horseIds.value[0] : undefined,
  );
  const candidateIds = horseIds.value.length > 0 ? horseIds.value : horses.map(({ id }) => id);
  const asksCost = candidateIds.some((id) => accessTo(id).has('costs'));
  const isTitleFirst = BROAD_KINDS.includes(kind) || !!(event ?? draft).title;

  return (
    <FormScreen title={t(event ? 'event.edit' : 'actions.addCare')} subtitle={onlyHorse} form={form}>
      {!event && (
        <Segments
          options={NEW_STATUSES.map((value) => ({ value, label: t(`event.as.${value}`) }))}
          value={status === 'done' ? status : 'planned'}
          onChange={form.chooseStatus}
        />
      )}
      <CareKindFields form={form} />
      {isTitleFirst && <TitleField form={form} />}
      {offersHorses && (
        <HorsesField
          right="log"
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
        {!allDay.value && (
          <FormDate control={control} name="time" mode="time" label={t('event.time')} className="grow" />
        )}
      </View>
      <View className="-my-2 px-1">
        <SwitchRow label={t('event.allDay')} value={!!allDay.value} onChange={allDay.onChange} />
      </View>
      {kind === 'show' ? (
        !!day && horseIds.value.map((horseId) => <ShowCheck key={horseId} horseId={horseId} day={day} />)
      ) : (
        <PractitionerField control={control} />
      )}
      {kind === 'vaccination' && <VaccinationFields control={control} event={event} />}
      {(hasProduct(kind) || errors.product || errors.batch) && <ProductFields control={control} />}
      {((kind === 'egg_count' && status === 'done' && horseIds.value.length === 1) || errors.eggsPerGram) && (
        <FormText
          control={control}
          name="eggsPerGram"
          label={t('eggs.label')}
          unit={t('eggs.unit')}
          icon={CARE_ICONS.egg_count}
          keyboardType="number-pad"
        />
      )}
      <EpisodeField control={control} name="episodeId" horseIds={horseIds.value} />
      {status === 'planned' && <LeadTimesField value={leads.value} onChange={leads.onChange} />}
      {asksCost && <FormText {...cost.input} control={control} name="cost" label={t('event.cost')} />}
      {(horseIds.value.length > 1 || form.hasOtherHorses) && !!typedCost && (
        <FormChoice {...cost.sharing} hideLabel control={control} name="isCostShared" />
      )}
      {!isTitleFirst && !!kind && <TitleField form={form} />}
      <FormText multiline control={control} name="notes" label={t('notes')} />
    </FormScreen>
  );
}

/** The map can lead here before the rider has a horse. */
export function CareEventFormScreen(props: Props) {
  const { t } = useTranslation('care');
  const { horses } = useHorses('log');
  if (horses.length > 0 || props.eventId || props.horseIds) return <CareEventForm {...props} />;
  return (
    <Screen title={t('actions.addCare')}>
      <NoHorses thenGoBack />
    </Screen>
  );
}
