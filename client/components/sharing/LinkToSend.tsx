import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDevices } from '../../hooks/useStores';
import { Button, Notice, Text } from '../kit';
import { QrCode } from './QrCode';

interface Props {
  url: string;
  title: string;
  /** Goes before the address in what is sent. */
  message: string;
  terms: string;
}

export function LinkToSend({ url, title, message, terms }: Props) {
  const { t } = useTranslation('sharing');
  const { sharing } = useDevices();
  const send = useAction(() => sharing.shareText(`${message} ${url}`));
  return (
    <View className="gap-4 rounded-[32px] bg-ink p-5">
      <Text variant="title" color="white" role="heading" className="text-center">
        {title}
      </Text>
      <QrCode text={url} label={t('send.code')} />
      <Text variant="caption" color="skeleton" className="text-center">
        {t('send.scan')}
      </Text>
      <Button variant="gold" icon="share-social" label={t('send.action')} onPress={send.run} />
      <Notice message={send.error} />
      <Text selectable variant="caption" color="brand">
        {url}
      </Text>
      <Text variant="caption" color="faint">
        {terms}
      </Text>
    </View>
  );
}
