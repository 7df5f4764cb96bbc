import { dayOf } from '@licol/domain/common/time';
import type { JournalEntry } from '@licol/domain/history/journal';
import { useWording } from '../../hooks/history/useWording';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../utils/dotted';
import { Card, Screen, Text } from '../kit';
import { SignedBy } from '../sharing/SignedBy';
import { EpisodeRow } from './EpisodeRow';
import { PhotoFrame } from './PhotoFrame';

/** A note that the rider may read and not change. */
export function JournalEntryView({ entry }: { entry: JournalEntry }) {
  const { t, horse, format } = useWording();
  const episode = useRecord('episodes', entry.episodeId);
  const { mediaId, notedAt, notes } = entry;
  return (
    <Screen title={t('journal.title')} subtitle={horse(entry)}>
      {!!mediaId && (
        <PhotoFrame mediaId={mediaId} label={t('journal.photo')} fit="contain" className="aspect-[3/4]" />
      )}
      <Card className="gap-2">
        <Text variant="label">{dotted(format.date(notedAt, 'full'), format.time(notedAt))}</Text>
        {!!notes && <Text selectable>{notes}</Text>}
        <SignedBy records={[entry]} day={dayOf(notedAt, format.zone)} />
      </Card>
      {episode && <EpisodeRow episode={episode} />}
    </Screen>
  );
}
