import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrints } from '../../hooks/health/usePrints';
import { useAccess } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useNow';
import { DocumentCard } from '../history/DocumentCard';
import { YearStepper } from '../history/YearStepper';
import { SettingsRow } from '../kit';

/** What can be printed for one horse, or for the yard. */
export function PrintCards({ horseId }: { horseId?: string }) {
  const { t } = useTranslation(['history', 'health']);
  const { navigate } = useAppNavigation();
  const { horseDocument, register } = usePrints(horseId);
  const { has } = useAccess(horseId);
  const [year, setYear] = useState(useToday().slice(0, 4));
  return (
    <>
      {horseId ? (
        <>
          <DocumentCard
            icon="heart-outline"
            title={t('healthRecord.title')}
            purpose={t('healthRecord.purpose')}
            onOutput={(output) => horseDocument('healthRecord', output)}
          />
          {has('manage') ? (
            <SettingsRow
              icon="clipboard-outline"
              tone="brand"
              label={t('stableSheet.title')}
              detail={t('stableSheet.purpose')}
              onPress={() => navigate('StableSheet', { horseId })}
            />
          ) : (
            <DocumentCard
              icon="clipboard-outline"
              title={t('stableSheet.title')}
              purpose={t('stableSheet.purpose')}
              onOutput={(output) => horseDocument('stableSheet', output)}
            />
          )}
        </>
      ) : null}
      <SettingsRow
        icon="checkbox-outline"
        tone="brand"
        label={t('health:yardSheet.title')}
        detail={t('health:yardSheet.purpose')}
        onPress={() => navigate('YardSheet', { horseId })}
      />
      <DocumentCard
        icon="book-outline"
        title={t('register.title')}
        purpose={t('register.purpose')}
        onOutput={(output) => register(year, output)}
      >
        <YearStepper year={year} onChange={setYear} />
      </DocumentCard>
    </>
  );
}
