import { CONFIRMATION_DIGITS, confirmationSchema } from '@licol/domain/account/account';
import { useTranslation } from 'react-i18next';
import { useEmailConfirmation } from '../../hooks/account/useEmailConfirmation';
import { useAction } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { useFeedback } from '../../hooks/useFeedback';
import { Button, Card, FormText, Notice, Text } from '../kit';

function CodeForm({ confirm }: { confirm(code: string): Promise<void> }) {
  const { t } = useTranslation('emailConfirmation');
  const { done } = useFeedback();
  const form = useAppForm({
    schema: confirmationSchema,
    defaultValues: { code: '' },
    guarded: false,
    async onSubmit({ code }) {
      await confirm(code);
      done(t('confirmed'));
    },
  });
  return (
    <>
      <FormText
        control={form.control}
        name="code"
        label={t('code', { digits: CONFIRMATION_DIGITS })}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      <Notice message={!form.formState.errors.code && form.error} />
      <Button label={t('confirm')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

export function ConfirmEmailCard() {
  const { t } = useTranslation('emailConfirmation');
  const { done } = useFeedback();
  const { email, codeWasSent, sendCode, confirm } = useEmailConfirmation();
  const sending = useAction(async () => {
    await sendCode();
    if (codeWasSent) done(t('sentAgain'));
  });
  if (!email) return null;
  return (
    <Card className="gap-3">
      <Text variant="value" role="heading">
        {t('title')}
      </Text>
      <Text color="subtle" aria-live="polite">
        {codeWasSent ? t('sentTo', { email }) : t('why')}
      </Text>
      {codeWasSent && <CodeForm confirm={confirm} />}
      <Notice message={sending.error} />
      <Button
        small
        variant={codeWasSent ? 'link' : 'quiet'}
        icon={codeWasSent ? undefined : 'mail-outline'}
        label={t(codeWasSent ? 'sendAgain' : 'send')}
        busy={sending.busy}
        onPress={sending.run}
      />
    </Card>
  );
}
