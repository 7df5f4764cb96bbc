import type { Ride } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { useComments } from '../../hooks/rides/useRides';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, Section } from '../kit';
import { CommentRow } from './CommentRow';

const SHOWN = 3;

export function LatestComments({ ride }: { ride: Ride }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const { comments } = useComments(ride.id);
  return (
    <Section title={t('comments.count', { count: ride.commentCount })}>
      {comments.slice(0, SHOWN).map((comment) => (
        <CommentRow key={comment.id} ride={ride} comment={comment} />
      ))}
      <Button
        small
        variant="quiet"
        icon="chatbubble-outline"
        label={t(comments.length > SHOWN ? 'comments.all' : 'comments.write')}
        onPress={() => navigation.navigate('RideComments', { rideId: ride.id })}
      />
    </Section>
  );
}
