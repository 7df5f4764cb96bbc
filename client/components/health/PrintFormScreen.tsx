import type { ReactNode } from 'react';
import type { Output } from '../../hooks/health/usePrints';
import { OutputButtons } from '../history/DocumentCard';
import { Notice, Screen, Text } from '../kit';

interface Props {
  title: string;
  intro: string;
  form: { send(output: Output): unknown; busy: boolean; error?: string };
  children: ReactNode;
}

export const PHONE_INPUT = { icon: 'call-outline', inputMode: 'tel', autoComplete: 'tel' } as const;

export function PrintFormScreen({ title, intro, form, children }: Props) {
  const footer = (
    <>
      <Notice message={form.error} />
      <OutputButtons busy={form.busy} onPress={form.send} />
    </>
  );
  return (
    <Screen white title={title} footer={footer}>
      <Text color="subtle">{intro}</Text>
      {children}
    </Screen>
  );
}
