import type { AgendaItem } from '@licol/domain/care/agenda';
import { addToDay, type Day } from '@licol/domain/common/time';
import { upperFirst } from 'es-toolkit/string';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { colors } from '../../constants/tokens';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { Card, IconButton, Text } from '../kit';

const THEME = { calendarBackground: colors.white, weekVerticalMargin: 0 };
const MOST_DOTS = 3;

// The library's header takes its names from a global locale, and its arrows are too small for a glove.
const NoHeader = () => null;

/** Due care is a ring and a visit is a disc, so that colour is not the only sign. */
function dotLook({ due, visit }: AgendaItem) {
  if (due) return due.first.state === 'overdue' ? 'border-2 border-danger' : 'border-2 border-warning';
  return visit.lead.status === 'done' ? 'bg-muted' : 'bg-info';
}

interface Props {
  day: Day;
  onChange(day: Day): void;
  itemsByDay: Record<Day, AgendaItem[]>;
}

export function MonthCalendar({ day, onChange, itemsByDay }: Props) {
  const { t } = useTranslation('care');
  const format = useFormat();
  const today = useToday();
  const firstDay = `${day.slice(0, 7)}-01`;
  const turn = (months: number) => () => onChange(addToDay(day, { months }));

  function renderDay({ date }: { date?: DateData }) {
    const { dateString, day: number } = date!;
    const items = itemsByDay[dateString] ?? [];
    const ring = dateString === today ? 'border-ink' : 'border-transparent';
    return (
      <Pressable
        role="radio"
        aria-checked={dateString === day}
        aria-label={`${format.day(dateString, 'full')}, ${t('agenda.items', { count: items.length })}`}
        onPress={() => onChange(dateString)}
        className={`min-h-12 w-full items-center justify-center gap-0.5 rounded-2xl border-2 active:opacity-70 ${ring} ${dateString === day ? 'bg-brand' : 'bg-white'}`}
      >
        <Text variant="strong" color="ink" maxFontSizeMultiplier={1.3}>
          {number}
        </Text>
        <View className="h-2 flex-row gap-0.5">
          {items.slice(0, MOST_DOTS).map((item) => (
            <View key={item.key} className={`h-2 w-2 rounded-full ${dotLook(item)}`} />
          ))}
        </View>
      </Pressable>
    );
  }

  return (
    <Card flush className="pb-2">
      <View className="flex-row items-center gap-2 p-3">
        <IconButton icon="chevron-back" label={t('agenda.previousMonth')} onPress={turn(-1)} />
        <Text variant="value" role="heading" className="flex-1 text-center">
          {upperFirst(format.day(day, 'monthYear'))}
        </Text>
        <IconButton icon="chevron-forward" label={t('agenda.nextMonth')} onPress={turn(1)} />
      </View>
      <View aria-hidden className="flex-row px-[5px] pb-1">
        {[...t('agenda.weekdayInitials')].map((initial, index) => (
          <Text key={index} variant="label" className="flex-1 text-center">
            {initial}
          </Text>
        ))}
      </View>
      <Calendar
        key={firstDay}
        initialDate={firstDay}
        firstDay={1}
        hideExtraDays
        theme={THEME}
        customHeader={NoHeader}
        dayComponent={renderDay}
      />
    </Card>
  );
}
