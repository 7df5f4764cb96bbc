import { SECOND } from '@licol/domain/common/time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { shadows } from '../../constants/tokens';
import { useRuntime } from '../../hooks/useStores';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_FOR = 4 * SECOND;
const BELOW_HEADER = 70;
const touches = StyleSheet.create({
  childrenOnly: { pointerEvents: 'box-none' },
  none: { pointerEvents: 'none' },
});

export function Toast() {
  const { t } = useTranslation();
  const { feedback } = useRuntime();
  const toast = useStore(feedback.state, (state) => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => feedback.toast(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast, feedback]);

  if (!toast) return null;
  function undo() {
    feedback.toast(null);
    toast?.undo?.();
  }
  return (
    <View
      style={[{ top: top + BELOW_HEADER }, toast.undo ? touches.childrenOnly : touches.none]}
      className="absolute inset-x-0 items-center px-4"
    >
      <View
        role="status"
        style={shadows.floating}
        className="min-h-14 w-full max-w-[440px] flex-row items-center gap-3 rounded-3xl border border-edge bg-ink py-2 pl-4 pr-2"
      >
        <Icon name={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'} size={24} color="brand" />
        <Text variant="strong" color="white" className={toast.undo ? 'flex-1' : 'flex-1 pr-2'}>
          {toast.message}
        </Text>
        {toast.undo && <Button small variant="gold" label={t('undo')} onPress={undo} />}
      </View>
    </View>
  );
}
