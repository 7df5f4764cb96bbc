import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { shadows } from '../../constants/tokens';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Text } from '../kit';

/** Floats over a map, where nothing scrolls it away. It calls nobody by itself. */
export function CallForHelpButton({ className }: { className: string }) {
  const { t } = useTranslation('safety');
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`SOS, ${t('help.title')}`}
      onPress={() => navigation.navigate('CallForHelp')}
      style={shadows.floating}
      className={`h-14 w-14 items-center justify-center rounded-full bg-danger active:opacity-70 ${className}`}
    >
      <Text variant="strong" color="white" maxFontSizeMultiplier={1.2}>
        SOS
      </Text>
    </Pressable>
  );
}
