import { useState } from 'react';
import { emailConfirmationApi } from '../../api/emailConfirmation';
import { useStores, useUser } from '../useStores';
import { useSignInOptions } from './useAccount';

export function useEmailConfirmation() {
  const { api, outbox } = useStores();
  const user = useUser();
  const sendsMail = useSignInOptions()?.passwordReset;
  const [step, setStep] = useState<'offered' | 'sent' | 'confirmed'>('offered');
  const calls = emailConfirmationApi(api);
  return {
    /** Null when there is nothing to confirm, or the server sends no mail. */
    email: sendsMail && user && !user.emailConfirmed && step !== 'confirmed' ? user.email : null,
    codeWasSent: step === 'sent',
    async sendCode() {
      await calls.sendCode();
      setStep('sent');
    },
    async confirm(code: string) {
      await calls.confirm(code);
      setStep('confirmed');
      void outbox.wake();
    },
  };
}
