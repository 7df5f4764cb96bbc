import { PrintCards } from '../../../components/health/PrintCards';
import { GoneScreen, Screen, Section, SettingsRow } from '../../../components/kit';
import { useExports } from '../../../hooks/history/useExports';
import { useWording } from '../../../hooks/history/useWording';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRecord } from '../../../hooks/useRecords';

export function ExportScreen({ horseId }: { horseId?: string }) {
  const { t } = useWording();
  const { navigate } = useAppNavigation();
  const { failed } = useFeedback();
  const horse = useRecord('horses', horseId);
  const { spreadsheet, calendar } = useExports(horseId);

  if (horseId && !horse) return <GoneScreen title={t('export.title')} />;
  return (
    <Screen title={t(horse ? 'export.title' : 'export.yardTitle')} subtitle={horse?.name}>
      <Section title={t('export.documents')}>
        <PrintCards horseId={horseId} />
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
