import { useEffect, useState } from 'react';
import { View } from 'react-native';

/** A gloved or shaken thumb's double tap. */
const DOUBLE_TAP_MS = 700;

/** Swallows touches for a moment each time `scene` changes, so that a second tap cannot land on what has just appeared. */
export function TapShield({ scene }: { scene: string }) {
  const [settled, setSettled] = useState<string | null>(scene);
  if (settled !== null && settled !== scene) setSettled(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(scene), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [scene]);
  return settled === scene ? null : (
    <View aria-hidden onStartShouldSetResponder={() => true} className="absolute inset-0" />
  );
}
