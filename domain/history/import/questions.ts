import type { Column } from './columns';

export type Subject =
  | { about: 'heading'; example: string }
  | { about: 'horse' | 'word' }
  /** `days` are its two readings, day first. */
  | { about: 'dateOrder'; days: string[] }
  /** `row` quotes the rest of the first row that has it. */
  | { about: 'cell'; column: Column; reason: string; row: string }
  /** A row that was matched with logged care of another cost. */
  | { about: 'likeness'; horseId: string; day: string; cost: string; loggedCost: string };

export type Question = Subject & {
  key: string;
  typed: string;
  /** How many rows it is about. */
  rows: number;
  /** The owner's, or else our guess. Without either, its rows are left out. */
  answer?: string;
  /** For a cell: it still cannot be read. */
  isOpen?: boolean;
};

/** By the question's key. */
export type Answers = ReadonlyMap<string, string>;

export const LEAVE_OUT = 'leaveOut';

export type Ask = ReturnType<typeof createQuestions>['ask'];

/** Gathers what a file leaves in doubt, each doubt once however many rows have it. */
export function createQuestions(answers: Answers = new Map()) {
  const asked = new Map<string, Question>();
  const askedOfRow = new Set<Question>();
  return {
    nextRow: () => askedOfRow.clear(),
    ask(subject: Subject, name: string, typed: string, guess?: string) {
      const key = `${subject.about} ${name}`;
      let question = asked.get(key);
      if (!question)
        asked.set(key, (question = { ...subject, key, typed, rows: 0, answer: answers.get(key) ?? guess }));
      if (!askedOfRow.has(question)) question.rows++;
      askedOfRow.add(question);
      return question;
    },
    list: () => [...asked.values()],
  };
}
