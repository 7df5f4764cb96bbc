import type { TimelineFilter } from '@licol/domain/history/timelineSearch';
import { useState } from 'react';
import { View } from 'react-native';
import { EntryList } from '../../../components/history/EntryList';
import { TimelineFilters } from '../../../components/history/TimelineFilters';
import { EmptyState, IconButton, Screen, Text, TextField } from '../../../components/kit';
import { NothingLogged } from '../../../components/sharing/NothingLogged';
import { useTimeline } from '../../../hooks/history/useTimeline';
import { useWording } from '../../../hooks/history/useWording';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { dotted } from '../../../utils/dotted';

export function HistoryScreen(opened: TimelineFilter) {
  const wording = useWording();
  const { t } = wording;
  const { navigate } = useAppNavigation();
  const [filter, setFilter] = useState(opened);
  const [query, setQuery] = useState('');
  const [expanded, setExpanded] = useState(false);
  const { all, found } = useTimeline(filter, query);
  const { horseId, kind, category, period } = filter;

  function clear() {
    setFilter({});
    setQuery('');
  }

  const header = (
    <>
      <View className="flex-row items-center gap-2">
        <TextField
          hideLabel
          icon="search"
          label={t('timeline.search')}
          placeholder={t('timeline.searchHint')}
          returnKeyType="search"
          autoCorrect={false}
          maxLength={100}
          value={query}
          onChangeText={setQuery}
          className="flex-1"
        />
        <IconButton
          icon="options-outline"
          label={t(expanded ? 'timeline.fewerFilters' : 'timeline.moreFilters')}
          variant={expanded ? 'dark' : 'pale'}
          onPress={() => setExpanded(!expanded)}
        />
      </View>
      <TimelineFilters entries={all} filter={filter} onChange={setFilter} expanded={expanded} />
      <Text variant="label" aria-live="polite" className="px-1 pt-1">
        {dotted(
          t('timeline.count', { count: found.length }),
          horseId && wording.horse({ horseId }),
          category ? wording.category(category) : kind && wording.kind(kind),
          period && wording.period(period),
        )}
      </Text>
    </>
  );

  const nothingLogged = (
    <NothingLogged
      horseId={horseId}
      right="manage"
      icon="time-outline"
      title={t('timeline.emptyTitle')}
      body={t('timeline.emptyBody')}
      action={{ label: t('import.title'), onPress: () => navigate('CareImport') }}
    />
  );
  const noMatch = (
    <EmptyState
      icon="search-outline"
      title={t('timeline.noMatchTitle')}
      body={t('timeline.noMatchBody')}
      action={{ label: t('timeline.showAll'), onPress: clear }}
    />
  );

  if (all.length === 0) return <Screen title={t('timeline.title')}>{nothingLogged}</Screen>;
  return (
    <Screen title={t('timeline.title')} scroll={false}>
      <EntryList
        entries={found}
        horseId={horseId}
        header={header}
        empty={query || kind || category || period ? noMatch : nothingLogged}
      />
    </Screen>
  );
}
