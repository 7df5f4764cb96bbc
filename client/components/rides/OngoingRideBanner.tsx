export function OngoingRideBanner(_props: object) {
  return null;
}
