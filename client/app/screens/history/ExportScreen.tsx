import { useState } from 'react';
import { DocumentCard } from '../../../components/history/DocumentCard';
import { YearStepper } from '../../../components/history/YearStepper';
import { GoneScreen, Screen, Section, SettingsRow } from '../../../components/kit';
import { useExports } from '../../../hooks/history/useExports';
import { useWording } from '../../../hooks/history/useWording';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useToday } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';

export function ExportScreen({ horseId }: { horseId?: string }) {
  const { t } = useWording();
  const { navigate } = useAppNavigation();
  const { failed } = useFeedback();
  const horse = useRecord('horses', horseId);
  const { horseDocument, register, spreadsheet, calendar } = useExports(horseId);
  const [year, setYear] = useState(useToday().slice(0, 4));

  if (horseId && !horse) return <GoneScreen title={t('export.title')} />;
  return (
    <Screen title={t(horse ? 'export.title' : 'export.yardTitle')} subtitle={horse?.name}>
      <Section title={t('export.documents')}>
        {horse && (
          <>
            <DocumentCard
              icon="heart-outline"
              title={t('healthRecord.title')}
              purpose={t('healthRecord.purpose')}
              onOutput={(output) => horseDocument('healthRecord', output)}
            />
            <SettingsRow
              icon="clipboard-outline"
              tone="brand"
              label={t('stableSheet.title')}
              detail={t('stableSheet.purpose')}
              onPress={() => navigate('StableSheet', { horseId: horse.id })}
            />
          </>
        )}
        <DocumentCard
          icon="book-outline"
          title={t('register.title')}
          purpose={t('register.purpose')}
          onOutput={(output) => register(year, output)}
        >
          <YearStepper year={year} onChange={setYear} />
        </DocumentCard>
      </Section>
      <Section title={t('export.files')}>
        <SettingsRow
          icon="grid-outline"
          label={t('export.csv')}
          detail={t('export.csvDetail')}
          onPress={() => spreadsheet().catch(failed)}
        />
        <SettingsRow
          icon="calendar-outline"
          label={t('export.ics')}
          detail={t('export.icsDetail')}
          onPress={() => calendar().catch(failed)}
        />
        <SettingsRow
          icon="download-outline"
          label={t('import.title')}
          detail={t('import.detail')}
          onPress={() => navigate('CareImport')}
        />
      </Section>
    </Screen>
  );
}
