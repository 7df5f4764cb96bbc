import { PrintCards } from '../../../components/health/PrintCards';
import { CalendarLinkRow } from '../../../components/history/CalendarLinkRow';
import { GoneScreen, Screen, Section, SettingsRow } from '../../../components/kit';
import { Allowed } from '../../../components/sharing/Allowed';
import { useExports } from '../../../hooks/history/useExports';
import { useWording } from '../../../hooks/history/useWording';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRecord } from '../../../hooks/useRecords';

export function ExportScreen({ horseId }: { horseId?: string }) {
  const { t } = useWording();
  const { navigate } = useAppNavigation();
  const horse = useRecord('horses', horseId);
  const { spreadsheet } = useExports(horseId);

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
          onPress={spreadsheet}
        />
        <CalendarLinkRow horseId={horseId} />
        <Allowed to="own" horseId={horseId}>
          <SettingsRow
            icon="download-outline"
            label={t('import.title')}
            detail={t('import.detail')}
            onPress={() => navigate('CareImport')}
          />
        </Allowed>
      </Section>
    </Screen>
  );
}
