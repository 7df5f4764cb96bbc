import { useTranslation } from 'react-i18next';
import { RefusedChangeCard } from '../../../components/account/RefusedChangeCard';
import { EmptyState, List, Screen } from '../../../components/kit';
import { useRefusedChanges } from '../../../hooks/account/useRefusedChanges';

export function RefusedChangesScreen() {
  const { t } = useTranslation('account', { keyPrefix: 'changes' });
  return (
    <Screen title={t('title')} scroll={false}>
      <List
        items={useRefusedChanges()}
        keyOf={({ id }) => id}
        empty={<EmptyState icon="checkmark-done" title={t('emptyTitle')} body={t('emptyBody')} />}
        renderItem={(change) => <RefusedChangeCard change={change} />}
      />
    </Screen>
  );
}
