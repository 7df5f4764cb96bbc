export function RideSafetyControls(_props: object) {
  return null;
}
