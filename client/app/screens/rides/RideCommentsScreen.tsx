import { type Ride } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  FormText,
  IconButton,
  List,
  Notice,
  OfflineBanner,
  Screen,
} from '../../../components/kit';
import { CommentRow } from '../../../components/rides/CommentRow';
import { QueryState } from '../../../components/rides/QueryState';
import { WithRide } from '../../../components/rides/WithRide';
import { useCommentForm } from '../../../hooks/rides/useCommentActions';
import { useComments } from '../../../hooks/rides/useRides';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRefresh } from '../../../hooks/useOutbox';
import { useAccountId } from '../../../hooks/useStores';

function Composer({ rideId }: { rideId: string }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const accountId = useAccountId();
  const form = useCommentForm(rideId);
  if (!accountId)
    return <Button label={t('comments.signIn')} onPress={() => navigation.navigate('Welcome')} />;
  return (
    <>
      <Notice message={!form.formState.errors.body && form.error} />
      <View className="flex-row gap-2">
        <FormText
          control={form.control}
          name="body"
          hideLabel
          label={t('comments.yours')}
          placeholder={t('comments.yours')}
          returnKeyType="send"
          onSubmitEditing={form.submit}
          className="flex-1"
        />
        <View className="pt-1">
          <IconButton icon="send" variant="dark" label={t('comments.send')} onPress={form.submit} />
        </View>
      </View>
    </>
  );
}

function Comments({ ride }: { ride: Ride }) {
  const { t } = useTranslation('rides');
  const { comments, query, loadMore } = useComments(ride.id);
  return (
    <Screen white title={ride.title} scroll={false} footer={<Composer rideId={ride.id} />}>
      <List
        {...useRefresh(query.refetch)}
        items={comments}
        keyOf={({ id }) => id}
        renderItem={(comment) => <CommentRow ride={ride} comment={comment} />}
        onEndReached={loadMore}
        header={<OfflineBanner />}
        empty={
          <QueryState query={query}>
            <EmptyState
              icon="chatbubbles-outline"
              title={t('comments.emptyTitle')}
              body={t('comments.emptyBody')}
            />
          </QueryState>
        }
      />
    </Screen>
  );
}

export function RideCommentsScreen({ rideId }: { rideId: string }) {
  return <WithRide rideId={rideId}>{(ride) => <Comments ride={ride} />}</WithRide>;
}
