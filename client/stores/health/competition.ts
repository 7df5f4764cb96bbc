import { routineId, suggestedInterval } from '@licol/domain/care/routine';
import { derivedId } from '@licol/domain/common/derivedId';
import { dayOf, type Day } from '@licol/domain/common/time';
import type { CompetitionProfile } from '@licol/domain/health/competitionProfile';
import {
  ATTESTED_FIELD,
  LOG_COMPLETE_FIELD,
  ruledDiseases,
  type RuledDisease,
} from '@licol/domain/health/vaccination';
import type { Clock } from '../../device/system';
import type { Records } from '../sync/records';

export function createCompetition(records: Records, clock: Clock) {
  const profileOf = (horseId: string) => records.where('competitionProfiles', 'horseId', horseId)[0];
  return {
    /** Also starts the routine of each vaccine that the rules ask for, since the routine is what reminds. */
    save: (profile: CompetitionProfile, edited: Partial<CompetitionProfile>) =>
      records.save((batch) => {
        const { horseId } = profile;
        const saved = profileOf(horseId);
        if (saved) batch.update('competitionProfiles', saved.id, edited);
        else batch.create('competitionProfiles', profile, derivedId('competition', horseId));
        for (const kind of ruledDiseases(profile)) {
          const alike = records.where('routines', 'horseId', horseId).filter((each) => each.kind === kind);
          if (alike.some(({ active }) => active)) continue;
          const fields = {
            horseId,
            kind,
            startedOn: dayOf(clock.now(), clock.zone()),
            ...suggestedInterval(kind),
          };
          if (alike[0]) batch.update('routines', alike[0].id, { active: true }, { implied: true });
          else batch.create('routines', fields, routineId(horseId, kind), { implied: true });
        }
      }),
    /** The owner's word on doses that prove no course: the day of a booster, or null if nothing came before them. */
    answer: (horseId: string, disease: RuledDisease, boosterOn: Day | null) =>
      records.saveUndoable((batch) =>
        batch.update(
          'competitionProfiles',
          profileOf(horseId)!.id,
          boosterOn ? { [ATTESTED_FIELD[disease]]: boosterOn } : { [LOG_COMPLETE_FIELD[disease]]: true },
        ),
      ),
  };
}
