import { timesGiven, type DoseSlot, type DoseStatus } from '@licol/domain/health/doses';
import type { Verdict } from '@licol/domain/health/vaccination';
import type { IconName, Tone } from '../kit';

type Looks<State extends string> = Record<State, { tone: Tone; icon: IconName }>;

const DOSE_LOOKS: Looks<DoseStatus> = {
  given: { tone: 'success', icon: 'checkmark-circle' },
  skipped: { tone: 'neutral', icon: 'remove-circle-outline' },
  later: { tone: 'neutral', icon: 'ellipse-outline' },
  due: { tone: 'warning', icon: 'ellipse-outline' },
  missed: { tone: 'danger', icon: 'ellipse-outline' },
  unrecorded: { tone: 'neutral', icon: 'ellipse-outline' },
};

/** Care with no dose is done, not given. */
const WITHOUT_DOSE = { given: 'done', later: 'toDo' } as const;

export function doseLook(dose: DoseSlot, status: DoseStatus) {
  if (dose.step.dose && timesGiven(dose) > 1)
    return { tone: 'danger', icon: 'alert-circle', word: 'doubled' } as const;
  const isWordedOtherwise = !dose.step.dose && (status === 'given' || status === 'later');
  return { ...DOSE_LOOKS[status], word: isWordedOtherwise ? WITHOUT_DOSE[status] : status };
}

export const RATION_ICONS = {
  morning: 'weather-sunset-up',
  midday: 'sunny-outline',
  evening: 'moon-outline',
  forage: 'grass',
  notes: 'information-circle-outline',
} satisfies Record<string, IconName>;

export const VERDICT_LOOKS: Looks<Verdict> = {
  yes: { tone: 'success', icon: 'trophy' },
  check: { tone: 'warning', icon: 'alert-circle' },
  no: { tone: 'danger', icon: 'close-circle' },
  unknown: { tone: 'warning', icon: 'help-circle' },
};
