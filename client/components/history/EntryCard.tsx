import type { ImportedEvent } from '@licol/domain/history/careImport';
import type { Entry } from '@licol/domain/history/timeline';
import { memo } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { dotted } from '../../utils/dotted';
import type { Wording } from '../../utils/history/wording';
import { KIND_ICONS, MEASUREMENT_ICONS } from './icons';
import { RecordCard, type RecordLook } from './RecordCard';

export function careLook(event: ImportedEvent, wording: Wording, caption: string): RecordLook {
  const isDone = event.status === 'done';
  return {
    icon: KIND_ICONS[event.type],
    title: wording.kind(event.type),
    figure: isDone && event.cost ? wording.format.money(event.cost) : null,
    caption: dotted(caption, wording.practitioner(event)),
    notes: dotted(wording.diseases(event), event.product, event.notes),
    warning: isDone ? null : wording.t(`care:statuses.${event.status}`),
  };
}

interface Props {
  entry: Entry;
  wording: Wording;
  namesHorse: boolean;
}

export const EntryCard = memo(function EntryCard({ entry, wording, namesHorse }: Props) {
  const { navigate } = useAppNavigation();
  const { format } = wording;
  const { kind, record, at } = entry;
  const day = kind === 'treatment' ? format.day(record.firstDay, 'short') : format.date(at, 'short');
  const caption = dotted(day, namesHorse && wording.horse(record));

  switch (kind) {
    case 'treatment':
      return (
        <RecordCard
          icon={KIND_ICONS[kind]}
          title={record.product}
          caption={caption}
          notes={`${wording.dailyDose(record)}\n${wording.course(record)}`}
          onPress={() => navigate('Treatment', { treatmentId: record.id })}
        />
      );
    case 'measurement':
      return (
        <RecordCard
          icon={MEASUREMENT_ICONS[record.kind]}
          title={wording.measurement(record.kind)}
          figure={wording.reading(record)}
          caption={caption}
          notes={record.notes}
          onPress={() => navigate('Measurements', { horseId: record.horseId, kind: record.kind })}
        />
      );
    case 'paper':
      return (
        <RecordCard
          icon={KIND_ICONS[kind]}
          title={wording.paperTitle(record)}
          caption={dotted(caption, record.title && wording.paper(record.kind))}
          onPress={() => navigate('Paper', { paperId: record.id })}
        />
      );
    default:
      return (
        <RecordCard
          {...careLook(record, wording, caption)}
          onPress={() => navigate('CareEvent', { eventId: record.id })}
        />
      );
  }
});
