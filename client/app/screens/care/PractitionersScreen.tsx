import { useTranslation } from 'react-i18next';
import { PractitionerRow } from '../../../components/care/PractitionerRow';
import { Button, Card, EmptyState, List, Screen } from '../../../components/kit';
import { usePractitioners } from '../../../hooks/care/usePractitioners';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function PractitionersScreen() {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('book.title')}
      scroll={false}
      footer={
        <Button icon="add" label={t('book.add')} onPress={() => navigation.navigate('PractitionerForm')} />
      }
    >
      <List
        items={usePractitioners().book}
        keyOf={({ id }) => id}
        renderItem={(practitioner) => (
          <Card flush>
            <PractitionerRow practitioner={practitioner} />
          </Card>
        )}
        empty={<EmptyState icon="people-outline" title={t('book.emptyTitle')} body={t('book.emptyBody')} />}
      />
    </Screen>
  );
}
