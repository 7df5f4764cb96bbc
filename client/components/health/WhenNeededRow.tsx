import { stepOn, type Treatment } from '@licol/domain/health/steps';
import { sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useDoseActions } from '../../hooks/health/useDoseActions';
import { useTicks, useTreatmentWords } from '../../hooks/health/useTreatments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../utils/dotted';
import { CareRow, DoneAction } from '../care/CareRow';
import { Card } from '../kit';
import { Allowed } from '../sharing/Allowed';
import { SignedBy } from '../sharing/SignedBy';

export function WhenNeededRow({ treatment, named }: { treatment: Treatment; named: boolean }) {
  const { t } = useTranslation('health');
  const { navigate } = useAppNavigation();
  const { giveNow } = useDoseActions();
  const format = useFormat();
  const horse = useRecord('horses', treatment.horseId);
  const regimen = useTreatmentWords().regimen(stepOn(treatment, useToday()));
  const given = useTicks(treatment).filter(({ state }) => state === 'given');
  const last = sortBy(given, ['day', 'time']).at(-1);
  return (
    <Card flush>
      <CareRow
        icon="pill"
        title={treatment.product}
        detail={dotted(named && horse?.name, regimen)}
        status={last && t('doses.lastGiven', { day: format.day(last.day, 'short'), time: last.time })}
        note={last && <SignedBy records={[last]} day={last.day} />}
        onPress={() => navigate('Treatment', { treatmentId: treatment.id })}
      >
        <Allowed to="log" horseId={treatment.horseId}>
          <DoneAction subject={treatment.product} onPress={() => giveNow(treatment)} />
        </Allowed>
      </CareRow>
    </Card>
  );
}
