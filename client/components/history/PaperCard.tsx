import { dayOfEvent } from '@licol/domain/care/careEvent';
import { careName } from '@licol/domain/care/names';
import type { Paper } from '@licol/domain/history/paper';
import { View } from 'react-native';
import { useWording } from '../../hooks/history/useWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../utils/dotted';
import { Card, Icon, MediaImage, Text } from '../kit';

export function PaperThumbnail({ paper: { format, mediaId } }: { paper: Paper }) {
  const isPdf = format === 'pdf';
  return (
    <View
      aria-hidden
      className={`h-16 w-16 items-center justify-center overflow-hidden rounded-2xl ${isPdf ? 'bg-ink' : 'bg-hairline'}`}
    >
      <Icon name={isPdf ? 'file-pdf-box' : 'image-outline'} size={32} color={isPdf ? 'brand' : 'muted'} />
      {!isPdf && <MediaImage key={mediaId} mediaId={mediaId} label="" />}
    </View>
  );
}

export function PaperCard({ paper }: { paper: Paper }) {
  const wording = useWording();
  const { format } = wording;
  const { navigate } = useAppNavigation();
  const event = useRecord('careEvents', paper.careEventId);
  return (
    <Card onPress={() => navigate('Paper', { paperId: paper.id })} className="flex-row items-center gap-3">
      <PaperThumbnail paper={paper} />
      <View className="flex-1 gap-0.5">
        {!!paper.title && <Text variant="label">{wording.paper(paper.kind)}</Text>}
        <Text variant="strong" color="ink" numberOfLines={2}>
          {wording.paperTitle(paper)}
        </Text>
        <Text variant="caption">
          {dotted(
            event ? format.day(dayOfEvent(event, format.zone)) : format.date(paper.createdAt),
            event && careName(event, format.language),
          )}
        </Text>
      </View>
      <Icon name="chevron-forward" color="muted" />
    </Card>
  );
}
