import type { Suggestion } from '@licol/domain/places/suggestion';
import { orderBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, EmptyState, IconButton, IconTile, List, OfflineBanner, Screen } from '../../../components/kit';
import { CATEGORY_ICONS } from '../../../components/map/looks';
import { Row } from '../../../components/map/Row';
import { useSuggestions } from '../../../hooks/places/useSuggestions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useStores } from '../../../hooks/useStores';

function SuggestionCard({ suggestion }: { suggestion: Suggestion }) {
  const { t } = useTranslation(['places', 'map']);
  const navigation = useAppNavigation();
  const { records } = useStores();
  const { failed } = useFeedback();
  const { id, kind, category, outcome } = suggestion;
  const name = suggestion.name ?? t(`map:unnamed.${category}`);
  return (
    <Card className="flex-row items-center gap-2">
      <View className="flex-1">
        <Row
          leading={
            <IconTile name={CATEGORY_ICONS[category]} tone={outcome === 'approved' ? 'success' : 'neutral'} />
          }
          title={name}
          details={[t(`own.kinds.${kind}`), t(`own.outcomes.${outcome ?? 'waiting'}`)]}
          onPress={
            outcome
              ? undefined
              : () => navigation.navigate('SuggestionForm', { draft: suggestion, suggestionId: id })
          }
        />
      </View>
      {!!outcome && (
        <IconButton
          icon="close"
          label={t('own.clear', { name })}
          onPress={() => records.remove('placeSuggestions', id).catch(failed)}
        />
      )}
    </Card>
  );
}

export function SuggestionsScreen() {
  const { t } = useTranslation('places');
  return (
    <Screen scroll={false} title={t('own.title')}>
      <List
        items={orderBy(useSuggestions(), ['createdAt'], ['desc'])}
        keyOf={({ id }) => id}
        renderItem={(suggestion) => <SuggestionCard suggestion={suggestion} />}
        header={<OfflineBanner />}
        empty={<EmptyState icon="location" title={t('own.emptyTitle')} body={t('own.emptyBody')} />}
      />
    </Screen>
  );
}
