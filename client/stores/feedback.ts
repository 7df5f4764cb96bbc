import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone?: 'success' | 'error';
  undo?(): unknown;
}

export interface Question<Answer extends string = string> {
  title: string;
  body?: string;
  icon?: string;
  choices: { answer: Answer; label: string; destructive?: boolean }[];
  cancelLabel?: string;
}

interface FeedbackState {
  toast: Toast | null;
  question: (Question & { reply(answer: string | null): void }) | null;
}

export function createFeedback() {
  const state = createStore<FeedbackState>(() => ({ toast: null, question: null }));
  return {
    state,
    toast: (toast: Toast | null) => state.setState({ toast }),
    /** Resolves to null when the rider cancels. */
    ask: <Answer extends string>(question: Question<Answer>) =>
      new Promise<Answer | null>((resolve) => {
        state.getState().question?.reply(null);
        function reply(answer: string | null) {
          state.setState({ question: null });
          resolve(answer as Answer | null);
        }
        state.setState({ question: { ...question, reply } });
      }),
  };
}
