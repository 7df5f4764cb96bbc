import { HOUR } from '@licol/domain/common/time';
import { newsOf, unseenDeeds, type Deed } from '@licol/domain/sharing/activity';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useNow } from '../useNow';
import { useRead } from '../useRecords';
import { useStores } from '../useStores';

/** What other people did, in no order. */
export function useDeeds() {
  const { activity } = useStores();
  return useRead(activity.deeds);
}

/** What is new since the last visit. It stays until the rider clears it, or leaves the app having had it on screen. */
export function useUnseenDeeds() {
  const { activity, records } = useStores();
  const deeds = useDeeds();
  const lastVisit = useStore(activity.lastVisit);
  const now = useNow(HOUR);
  const isFocused = useIsFocused();
  const unseen = useMemo(() => {
    const isSinceJoining = ({ record }: Deed) =>
      record.doneAt >= (records.membershipOf(record.horseId)?.createdAt ?? '');
    return newsOf(unseenDeeds(deeds, lastVisit, now).filter(isSinceJoining));
  }, [records, deeds, lastVisit, now]);
  useEffect(() => {
    if (isFocused && unseen.length > 0) activity.noteShown();
  }, [activity, isFocused, unseen]);
  return { unseen, clear: activity.endVisit };
}
