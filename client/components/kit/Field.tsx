import { inLanguage } from '@licol/domain/common/language';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RevealContext } from '../../context/RevealContext';
import { languageOf } from '../../utils/i18n';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** May be bilingual. */
  error?: string;
  /** Keeps the label for screen readers alone, as on a search field. */
  hideLabel?: boolean;
  className?: string;
}

export function fieldBox(error?: string, focused?: boolean) {
  const border = error ? 'border-danger' : focused ? 'border-ink' : 'border-line';
  return `min-h-14 flex-row items-center gap-3 rounded-[18px] border-[1.5px] px-4 ${border} ${focused ? 'bg-white' : 'bg-page'}`;
}

export function Field({
  label,
  hint,
  error,
  hideLabel,
  className = '',
  children,
}: FieldProps & { children: ReactNode }) {
  const { i18n } = useTranslation();
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  useEffect(() => {
    if (error) reveal?.(view.current!);
  }, [error, reveal]);

  return (
    <View ref={view} className={`max-w-full gap-2 ${className}`}>
      {!hideLabel && (
        <Text variant="label" className="px-1">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert" aria-live="polite" className="px-1">
          {inLanguage(error, languageOf(i18n))}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" className="px-1">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
