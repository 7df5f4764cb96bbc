import { useMemo } from 'react';
import type { IconName } from '../components/kit/Icon';
import type { Question } from '../stores/feedback';
import { describeError, logIfFault } from '../utils/errors';
import { useRuntime } from './useStores';

type Asked<Answer extends string> = Question<Answer> & { icon?: IconName };
type Confirmation = Omit<Asked<string>, 'choices'> & { label: string; destructive?: boolean };
type Deletion = Omit<Question<string>, 'choices'> & { label?: string };

export function useFeedback() {
  const { feedback, devices, i18n } = useRuntime();
  return useMemo(() => {
    /** For an action with no form or card in which to show its error. */
    function failed(error: unknown) {
      logIfFault('action', error);
      devices.haptics.signal('error');
      feedback.toast({ tone: 'error', message: describeError(error, i18n) });
    }
    const confirm = async ({ label, destructive, ...question }: Confirmation) =>
      (await feedback.ask({ ...question, choices: [{ answer: 'yes', label, destructive }] })) !== null;
    return {
      failed,
      done(message: string, undo?: () => Promise<unknown>) {
        devices.haptics.signal('success');
        feedback.toast({ message, undo: undo && (() => undo().catch(failed)) });
      },
      ask: <Answer extends string>(question: Asked<Answer>) => feedback.ask(question),
      confirm,
      confirmDeletion: ({ label = i18n.t('delete'), ...question }: Deletion) =>
        confirm({ ...question, label, icon: 'trash', destructive: true }),
    };
  }, [feedback, devices, i18n]);
}
