import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useBackButton } from '../../hooks/useBackButton';
import { useRuntime } from '../../hooks/useStores';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Not a native modal: iOS would refuse to open a picker or a share sheet while one was still closing. */
export function Dialog() {
  const { t } = useTranslation();
  const question = useStore(useRuntime().feedback.state, (state) => state.question);

  useBackButton(!!question, () => question?.reply(null));
  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);

  if (!question) return null;
  const { title, body, icon = 'help', choices, cancelLabel, reply } = question;
  return (
    <View role="dialog" aria-modal aria-label={title} className="absolute inset-0 bg-ink/60">
      <ScrollView contentContainerClassName="grow items-center justify-center px-5 py-14">
        <View className="w-full max-w-[380px] gap-3 rounded-[32px] border border-edge bg-ink p-6">
          <View className="h-16 w-16 items-center justify-center self-center rounded-full bg-brand">
            <Icon name={icon as IconName} size={30} />
          </View>
          <Text variant="title" color="white" role="heading" className="text-center">
            {title}
          </Text>
          {!!body && (
            <Text color="skeleton" className="pb-1 text-center">
              {body}
            </Text>
          )}
          {choices.map(({ answer, label, destructive }) => (
            <Button
              key={answer}
              label={label}
              variant={destructive ? 'destructive' : 'gold'}
              onPress={() => reply(answer)}
            />
          ))}
          <Button label={cancelLabel ?? t('cancel')} variant="quietOnDark" onPress={() => reply(null)} />
        </View>
      </ScrollView>
    </View>
  );
}
