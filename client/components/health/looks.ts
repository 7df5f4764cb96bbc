import type { DoseStatus } from '@licol/domain/health/doses';
import type { Verdict } from '@licol/domain/health/vaccination';
import type { IconName, Tone } from '../kit';

type Looks<State extends string> = Record<State, { tone: Tone; icon: IconName }>;

export const DOSE_LOOKS: Looks<DoseStatus> = {
  given: { tone: 'success', icon: 'checkmark-circle' },
  skipped: { tone: 'neutral', icon: 'remove-circle-outline' },
  later: { tone: 'neutral', icon: 'ellipse-outline' },
  due: { tone: 'warning', icon: 'ellipse-outline' },
  missed: { tone: 'danger', icon: 'ellipse-outline' },
  unrecorded: { tone: 'neutral', icon: 'ellipse-outline' },
};

export const VERDICT_LOOKS: Looks<Verdict> = {
  yes: { tone: 'success', icon: 'trophy' },
  check: { tone: 'warning', icon: 'alert-circle' },
  no: { tone: 'danger', icon: 'close-circle' },
  unknown: { tone: 'warning', icon: 'help-circle' },
};
