import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HorseSummary } from '../../../components/care/HorseSummary';
import { IdentityTab } from '../../../components/care/IdentityTab';
import { block, SectionedList } from '../../../components/care/SectionedList';
import { useCareEntries } from '../../../components/care/useCareEntries';
import { DosesToday } from '../../../components/health/DosesToday';
import { HorseHealthRows } from '../../../components/health/HorseHealthRows';
import { NotificationsOffNotice } from '../../../components/health/NotificationsOffNotice';
import { HorseHistoryRows } from '../../../components/history/HorseHistoryRows';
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
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRecord } from '../../../hooks/useRecords';

const TABS = ['care', 'records', 'identity'] as const;

export function HorseDetailScreen({ horseId }: { horseId: string }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const horse = useRecord('horses', horseId);
  const care = useCareEntries(horseId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('care');
  if (!horse) return <GoneScreen title={t('horse.title')} />;

  const records = (
    <Tiles>
      <HorseHealthRows horseId={horseId} />
      <HorseHistoryRows horseId={horseId} />
      <HorseRides horseId={horseId} />
    </Tiles>
  );
  const entries = {
    care,
    records: [block('records', records)],
    identity: [block('identity', <IdentityTab horse={horse} />)],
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
    </>
  );

  return (
    <Screen
      title={horse.name}
      scroll={false}
      action={
        <IconButton
          icon="pencil"
          label={t('horse.edit')}
          onPress={() => navigation.navigate('HorseForm', { horseId })}
        />
      }
      footer={
        tab === 'care' &&
        !horse.archiveReason && (
          <Button
            icon="add"
            label={t('actions.addCare')}
            onPress={() => navigation.navigate('CareEventForm', { horseIds: [horseId] })}
          />
        )
      }
    >
      <SectionedList header={header} entries={entries[tab]} />
    </Screen>
  );
}
