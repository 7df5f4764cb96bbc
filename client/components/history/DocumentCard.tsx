import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Output } from '../../hooks/history/useExports';
import { useAction } from '../../hooks/useAction';
import { Button, Card, Notice, type IconName } from '../kit';
import { FactRow } from './FactList';

export function OutputButtons({ busy, onPress }: { busy: boolean; onPress(output: Output): unknown }) {
  const { t } = useTranslation('history');
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        small
        variant="quiet"
        icon="print-outline"
        label={t('export.print')}
        disabled={busy}
        onPress={() => onPress('print')}
        className="grow"
      />
      <Button
        small
        icon="share-outline"
        label="PDF"
        spokenLabel={t('export.sharePdf')}
        busy={busy}
        onPress={() => onPress('sharePdf')}
        className="grow"
      />
    </View>
  );
}

interface Props {
  icon: IconName;
  title: string;
  purpose: string;
  onOutput(output: Output): Promise<void>;
  children?: ReactNode;
}

export function DocumentCard({ icon, title, purpose, onOutput, children }: Props) {
  const { run, busy, error } = useAction(onOutput);
  return (
    <Card>
      <View role="group" aria-label={title} className="gap-3">
        <FactRow icon={icon} title={title} body={purpose} />
        {children}
        <Notice message={error} />
        <OutputButtons busy={busy} onPress={run} />
      </View>
    </Card>
  );
}
