import { isKept } from '@licol/domain/care/horse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HorseRoutines } from '../../../components/care/HorseRoutines';
import { HorseSummary } from '../../../components/care/HorseSummary';
import { IdentityTab } from '../../../components/care/IdentityTab';
import { PregnancyCard } from '../../../components/care/PregnancyCard';
import { VisitList } from '../../../components/care/VisitList';
import { DosesToday } from '../../../components/health/DosesToday';
import { HealthTiles } from '../../../components/health/HealthTiles';
import { NotificationsOffNotice } from '../../../components/health/NotificationsOffNotice';
import { HistoryTiles } from '../../../components/history/HistoryTiles';
import { HorseFileTiles } from '../../../components/history/HorseFileTiles';
import { JournalButtons } from '../../../components/history/JournalButtons';
import { OpenEpisodes } from '../../../components/history/OpenEpisodes';
import {
  Button,
  GoneScreen,
  IconButton,
  OfflineBanner,
  Screen,
  Segments,
  Tiles,
} from '../../../components/kit';
import { HorseRides } from '../../../components/rides/HorseRides';
import { PeopleTile } from '../../../components/sharing/PeopleTile';
import { useAccess } from '../../../hooks/useAccess';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRecord, useRecordsWhere } from '../../../hooks/useRecords';

const TABS = ['care', 'records', 'identity'] as const;

export function HorseDetailScreen({ horseId }: { horseId: string }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const horse = useRecord('horses', horseId);
  const events = useRecordsWhere('careEvents', 'horseId', horseId);
  const { has } = useAccess(horseId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('care');
  if (!horse) return <GoneScreen title={t('horse.title')} />;

  const contents = {
    care: isKept(horse) && <HorseRoutines horseId={horseId} />,
    records: (
      <Tiles>
        <HealthTiles horseId={horseId} />
        <HorseFileTiles horseId={horseId} />
        <HistoryTiles horseId={horseId} />
        <PeopleTile horseId={horseId} />
        <HorseRides horseId={horseId} />
      </Tiles>
    ),
    identity: <IdentityTab horse={horse} />,
  };
  const header = (
    <>
      <OfflineBanner />
      <HorseSummary horse={horse} />
      <Segments
        options={TABS.map((value) => ({ value, label: t(`horse.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'care' && <NotificationsOffNotice />}
      {tab === 'care' && <DosesToday horseId={horseId} />}
      {tab === 'care' && <OpenEpisodes horseId={horseId} />}
      {tab === 'care' && isKept(horse) && <PregnancyCard horse={horse} />}
    </>
  );

  return (
    <Screen
      title={horse.name}
      scroll={false}
      action={
        has('manage') && (
          <IconButton
            icon="pencil"
            label={t('horse.edit')}
            onPress={() => navigation.navigate('HorseForm', { horseId })}
          />
        )
      }
      footer={
        tab === 'care' &&
        has('log') &&
        isKept(horse) && (
          <View className="flex-row items-center gap-2">
            <Button
              small
              icon="add"
              label={t('actions.addCare')}
              onPress={() => navigation.navigate('CareEventForm', { horseIds: [horseId] })}
              className="flex-1"
            />
            <JournalButtons horseId={horseId} />
          </View>
        )
      }
    >
      <VisitList ofHorse header={header} events={tab === 'care' ? events : []}>
        {contents[tab]}
      </VisitList>
    </Screen>
  );
}
