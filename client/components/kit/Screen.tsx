import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Column } from './Column';
import { EmptyState } from './EmptyState';
import { HeaderBar, type HeaderProps } from './HeaderBar';
import { Notice } from './Notice';
import { ScrollingPage } from './ScrollingPage';

interface Props extends HeaderProps {
  /** Stays above the home bar and the keyboard. */
  footer?: ReactNode;
  /** False when the child scrolls by itself. It then fills the screen, without gutters. */
  scroll?: boolean;
  white?: boolean;
  children: ReactNode;
}

export function Screen({ footer, scroll = true, white, children, ...header }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className={`flex-1 ${white ? 'bg-white' : 'bg-page'}`}>
      {/* Android draws edge to edge, so it needs the padding just as iOS does. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <HeaderBar {...header} />
        {scroll ? (
          <ScrollingPage paddingBottom={24 + (footer ? 0 : bottom)}>{children}</ScrollingPage>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {!!footer && (
          <View className="border-t border-hairline bg-white">
            <Column className="gap-2 pt-3" style={{ paddingBottom: 12 + bottom }}>
              {footer}
            </Column>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

interface FormProps extends HeaderProps {
  children: ReactNode;
  form: { submit(): unknown; busy: boolean; error?: string };
  submitLabel?: string;
}

export function FormScreen({ form, submitLabel, ...screen }: FormProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Notice message={form.error} />
      <Button label={submitLabel ?? t('save')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return <Screen {...screen} white footer={footer} />;
}

/** For a screen whose record has been deleted. */
export function GoneScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState icon="search-outline" title={t('gone.title')} body={t('gone.body')} />
    </Screen>
  );
}
