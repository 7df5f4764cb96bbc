import type { Practitioner } from '@licol/domain/care/practitioner';
import { idsOf, PLACE_CATEGORIES, type Place, type PlaceCategory } from '@licol/domain/places/place';
import { reportOn, type Suggestion, type SuggestionDraft } from '@licol/domain/places/suggestion';
import { useAppNavigation } from '../useAppNavigation';
import { useMemberAction } from '../useMemberAction';
import { useRecords } from '../useRecords';

export const useSuggestions = (): readonly Suggestion[] => useRecords('placeSuggestions');

/** Opens the form, on the rider's own suggestion if one about the same place still waits. */
function useSuggestionLink(draft: SuggestionDraft, isSame: (suggestion: Suggestion) => boolean) {
  const navigation = useAppNavigation();
  const asMember = useMemberAction();
  const made = useSuggestions().filter(isSame);
  const waiting = made.find(({ outcome }) => !outcome);
  return {
    isWaiting: !!waiting,
    isListed: made.some(({ kind, outcome }) => kind === 'new' && outcome === 'approved'),
    open: asMember(() =>
      navigation.navigate('SuggestionForm', { draft: waiting ?? draft, suggestionId: waiting?.id }),
    ),
  };
}

export const useSuggestPlace = (category: PlaceCategory | undefined) =>
  useSuggestionLink({ kind: 'new', category }, () => false).open;

export const useReportPlace = (place: Place) =>
  useSuggestionLink(reportOn(place), ({ placeId }) => idsOf(place).includes(placeId!));

/** The book's notes and email are the rider's own, and are never offered. */
export function useSuggestPractitioner({ name, phone, trade, placeId }: Practitioner) {
  const category = PLACE_CATEGORIES.find((each) => each === trade);
  return useSuggestionLink(
    placeId
      ? { kind: 'wrong', placeId, category: category ?? 'stable', name, phone }
      : { kind: 'new', category, name, phone },
    (made) =>
      placeId
        ? made.placeId === placeId
        : made.kind === 'new' && (made.name === name || (!!phone && made.phone === phone)),
  );
}
