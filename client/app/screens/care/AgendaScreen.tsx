import { CARE_TYPES } from '@licol/domain/care/careEvent';
import type { Day } from '@licol/domain/common/time';
import { groupBy } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AgendaRow } from '../../../components/care/AgendaRow';
import { CARE_ICONS } from '../../../components/care/icons';
import { MonthCalendar } from '../../../components/care/MonthCalendar';
import { section, SectionedList } from '../../../components/care/SectionedList';
import { ChoiceChips, EmptyState, IconButton, Notice, Screen, Segments } from '../../../components/kit';
import { useAgenda, type AgendaFilter } from '../../../hooks/care/useAgenda';
import { useHorses } from '../../../hooks/care/useHorses';
import { useAccess } from '../../../hooks/useAccess';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useNow';

const VIEWS = ['list', 'month'] as const;

export function AgendaScreen() {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const { horses } = useHorses();
  const mayAdd = useHorses('log').horses.length > 0;
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [filter, setFilter] = useState<AgendaFilter>({});
  const { type } = filter;
  // The chosen horse may since have been archived or deleted, and its chip with it.
  const horseId = horses.length > 1 ? horses.find(({ id }) => id === filter.horseId)?.id : undefined;
  const { has } = useAccess(horseId);
  const [day, setDay] = useState(today);
  const isMonth = view === 'month';
  const items = useAgenda({ horseId, type }, isMonth ? day.slice(0, 7) : undefined);

  function headingFor(each: Day) {
    if (each === today) return t('days.today');
    if (each < today && !isMonth) return t('agenda.late');
    return upperFirst(format.day(each, isMonth ? 'full' : 'monthYear'));
  }
  const addCare = () =>
    navigation.navigate('CareEventForm', {
      type,
      horseIds: horseId ? [horseId] : undefined,
      ...(isMonth && { day, status: day < today ? 'done' : 'planned' }),
    });

  const listed = groupBy(
    items.filter((item) => !isMonth || item.day === day),
    (item) => headingFor(item.day),
  );
  const entries = Object.entries(listed).flatMap(([heading, group]) =>
    section(
      heading,
      group,
      ({ key }) => key,
      (item) => <AgendaRow item={item} />,
    ),
  );
  const add = mayAdd && has('log') ? { label: t('actions.addCare'), onPress: addCare } : undefined;
  const header = (
    <>
      <Segments
        options={VIEWS.map((value) => ({ value, label: t(`agenda.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {horses.length > 1 && (
        <ChoiceChips
          scroll
          label={t('event.horses')}
          options={[
            { value: undefined, label: t('agenda.allHorses') },
            ...horses.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={horseId}
          onChange={(value) => setFilter({ horseId: value, type })}
        />
      )}
      <ChoiceChips
        scroll
        label={t('event.type')}
        options={[
          { value: undefined, label: t('agenda.allCare') },
          ...CARE_TYPES.map((value) => ({ value, label: t(`types.${value}`), icon: CARE_ICONS[value] })),
        ]}
        value={type}
        onChange={(value) => setFilter({ horseId, type: value })}
      />
      {isMonth && (
        <MonthCalendar day={day} onChange={setDay} itemsByDay={groupBy(items, (item) => item.day)} />
      )}
    </>
  );
  const empty = isMonth ? (
    <Notice tone="neutral" icon="calendar-clear-outline" message={t('agenda.emptyDay')} action={add} />
  ) : (
    <EmptyState
      icon="calendar-clear-outline"
      title={t('agenda.emptyTitle')}
      body={t('agenda.emptyBody')}
      action={add}
    />
  );

  return (
    <Screen
      title={t('agenda.title')}
      scroll={false}
      action={add && <IconButton variant="dark" icon="add" {...add} />}
    >
      <SectionedList header={header} entries={entries} empty={empty} />
    </Screen>
  );
}
