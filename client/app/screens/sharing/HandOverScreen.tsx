import type { HandOverChoices } from '@licol/domain/sharing/invitation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Field,
  FormScreen,
  GoneScreen,
  NeedsSignalBanner,
  Notice,
  Screen,
  SwitchRow,
  Text,
} from '../../../components/kit';
import { LinkToSend } from '../../../components/sharing/LinkToSend';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useHandOver } from '../../../hooks/sharing/useInvitations';
import { useFormat } from '../../../hooks/useFormat';

const CHOICES = ['notes', 'costs', 'invoices'] as const;

export function HandOverScreen({ horseId }: { horseId: string }) {
  const { t } = useTranslation('sharing');
  const format = useFormat();
  const horse = useHorseName(horseId);
  const [choices, setChoices] = useState<Partial<HandOverChoices>>({});
  const { form, link } = useHandOver(horseId, choices);
  if (!horse) return <GoneScreen title={t('handOver.title')} />;

  return link ? (
    <Screen title={t('handOver.title')} subtitle={horse}>
      <LinkToSend
        url={link.url}
        title={t('handOver.forBuyer')}
        message={t('handOver.message', { horse })}
        terms={t('send.once', { day: format.date(link.expiresAt) })}
      />
      <Notice tone="info" message={t('handOver.effect', { horse })} />
    </Screen>
  ) : (
    <FormScreen title={t('handOver.title')} subtitle={horse} form={form} submitLabel={t('link.create')}>
      <NeedsSignalBanner />
      <Text color="subtle">{t('handOver.intro', { horse })}</Text>
      <Field label={t('handOver.also')}>
        {CHOICES.map((choice) => (
          <SwitchRow
            key={choice}
            label={t(`handOver.choices.${choice}`)}
            value={!!choices[choice]}
            onChange={(goes) => setChoices({ ...choices, [choice]: goes })}
          />
        ))}
      </Field>
      <Notice tone="info" message={t('handOver.effect', { horse })} />
    </FormScreen>
  );
}
