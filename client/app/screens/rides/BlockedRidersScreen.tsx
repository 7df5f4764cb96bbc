import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, EmptyState, List, Notice, Screen, Text } from '../../../components/kit';
import { QueryState } from '../../../components/rides/QueryState';
import { useBlockedRiders } from '../../../hooks/rides/useRides';

export function BlockedRidersScreen() {
  const { t } = useTranslation('rides');
  const { riders, query, unblock } = useBlockedRiders();
  return (
    <Screen title={t('blocked.title')} scroll={false}>
      <List
        items={riders}
        keyOf={({ id }) => id}
        header={!!unblock.error && <Notice message={unblock.error} />}
        renderItem={({ id, displayName }) => (
          <Card className="flex-row items-center gap-3">
            <Avatar name={displayName} size="small" />
            <Text variant="strong" className="flex-1">
              {displayName}
            </Text>
            <Button
              small
              variant="quiet"
              label={t('blocked.unblock')}
              spokenLabel={`${t('blocked.unblock')} ${displayName}`}
              onPress={() => unblock.run(id)}
            />
          </Card>
        )}
        empty={
          <QueryState query={query}>
            <EmptyState icon="people-outline" title={t('blocked.emptyTitle')} body={t('blocked.emptyBody')} />
          </QueryState>
        }
      />
    </Screen>
  );
}
