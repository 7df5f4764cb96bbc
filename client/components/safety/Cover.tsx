import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';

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
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(true);

  return (
    <View role="alertdialog" aria-modal aria-label={label} className={`absolute inset-0 ${className}`}>
      <StatusBar style="light" />
      {children}
    </View>
  );
}
