import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';

/** Lies over the whole app. The keyboard would hide its buttons, and Back would act on what is under it. */
export function Cover({
  label,
  className,
  children,
}: {
  label: string;
  className: string;
  children: ReactNode;
}) {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, []);

  return (
    <View role="alertdialog" aria-modal aria-label={label} className={`absolute inset-0 ${className}`}>
      {children}
    </View>
  );
}
