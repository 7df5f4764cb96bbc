import { routineId, suggestedInterval } from '@licol/domain/care/routine';
import { derivedId } from '@licol/domain/common/derivedId';
import { dayOf } from '@licol/domain/common/time';
import type { CompetitionProfile } from '@licol/domain/health/competitionProfile';
import { ruledDiseases } from '@licol/domain/health/vaccination';
import type { Core } from '../core';

/** Also starts the routine of each vaccine that the rules ask for, since the routine is what reminds. */
export const competitionProfileSaver =
  ({ records, devices: { clock } }: Core) =>
  (profile: CompetitionProfile, edited: Partial<CompetitionProfile>) =>
    records.save((batch) => {
      const { horseId } = profile;
      const [saved] = records.where('competitionProfiles', 'horseId', horseId);
      if (saved) batch.update('competitionProfiles', saved.id, edited);
      else batch.create('competitionProfiles', profile, derivedId('competition', horseId));
      for (const kind of ruledDiseases(profile)) {
        const routine = records.where('routines', 'horseId', horseId).find((each) => each.kind === kind);
        const startedOn = dayOf(clock.now(), clock.zone());
        if (routine) batch.update('routines', routine.id, { active: true });
        else
          batch.create(
            'routines',
            { horseId, kind, startedOn, ...suggestedInterval(kind) },
            routineId(horseId, kind),
          );
      }
    });
