import type { LatLng } from '@licol/domain/common/geo';
import { LOCALES } from '@licol/domain/common/language';
import { isOwn, notesShown, type MapNote } from '@licol/domain/map/pathNote';
import type { AvoidedPath } from '@licol/domain/map/steering';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useMemberAction } from '../useMemberAction';
import { useToday } from '../useNow';
import { useSyncCounts } from '../useOutbox';
import { useRecords } from '../useRecords';
import { useStores } from '../useStores';

/** All the notes that this phone knows of. Those that others share around the point are brought up to date. */
export function useNotes(around: LatLng | null): MapNote[] {
  const { pathNotes } = useStores();
  useQuery({ ...pathNotes.sharedQuery(around ?? { lat: 0, lng: 0 }), enabled: !!around });
  const { notes: shared } = useStore(pathNotes.shared);
  const own = useRecords('pathNotes');
  const votes = useRecords('noteVotes');
  const today = useToday();
  return useMemo(() => notesShown(own, shared, votes, today), [own, shared, votes, today]);
}

/** A note as other riders see it, if they do. It is read again once the rider's changes have been sent. */
export function useAsShared(note: MapNote) {
  const { pathNotes } = useStores();
  const { refetch } = useQuery(pathNotes.sharedQuery(note));
  const isSent = useSyncCounts().unsent === 0;
  useEffect(() => void (isSent && refetch()), [isSent, refetch]);
  const today = useToday();
  const { notes } = useStore(pathNotes.shared);
  const shared = isOwn(note) ? notes.find(({ ownId }) => ownId === note.id) : note;
  return { isSent, shared: shared && shared.shownUntil >= today ? shared : null };
}

export function useNoteWords() {
  const { t } = useTranslation('map');
  const format = useFormat();
  const weekday = (number: number) =>
    new Date(Date.UTC(2024, 0, number)).toLocaleDateString(LOCALES[format.language], {
      weekday: 'short',
      timeZone: 'UTC',
    });
  return {
    weekday,
    title: ({ kind, text }: MapNote) => (kind === 'other' && text) || t(`note.kinds.${kind}`),
    days: ({ weekdays }: MapNote) => [...weekdays].sort().map(weekday).join(', '),
    season: ({ firstDay, lastDay }: MapNote) =>
      firstDay && lastDay && `${format.day(firstDay, 'short')} – ${format.day(lastDay, 'short')}`,
    source: (note: MapNote) =>
      t(isOwn(note) ? 'note.byYou' : 'note.byOther', { day: format.day(note.seenOn) }),
  };
}

export function useAddNote() {
  const navigation = useAppNavigation();
  return useMemberAction()(({ lat, lng }: LatLng) => navigation.navigate('NewNote', { lat, lng }));
}

export function useAlwaysAvoid() {
  const { t } = useTranslation('map');
  const { pathNotes } = useStores();
  const { done, failed } = useFeedback();
  const avoid = useAction((path: AvoidedPath) =>
    pathNotes.avoid(path).then((undo) => done(t('avoid.done'), undo), failed),
  );
  const stop = useAction((ids: string[]) =>
    pathNotes.stopAvoiding(ids).then((undo) => done(t('avoid.stopped'), undo), failed),
  );
  return { avoid: useMemberAction()(avoid.run), stopAvoiding: stop.run };
}
