export function SafetyOverlay(_props: object) {
  return null;
}
