import { PAPER_KINDS, type Paper } from '@licol/domain/history/paper';
import { orderBy } from 'es-toolkit/array';
import { useState } from 'react';
import { KIND_ICONS } from '../../../components/history/icons';
import { PaperCard } from '../../../components/history/PaperCard';
import { Button, ChoiceChips, GoneScreen, List, Notice, Screen } from '../../../components/kit';
import { NothingLogged } from '../../../components/sharing/NothingLogged';
import { useAddPaper } from '../../../hooks/history/usePapers';
import { useWording } from '../../../hooks/history/useWording';
import { useAccess } from '../../../hooks/useAccess';
import { useRecord, useRecordsWhere } from '../../../hooks/useRecords';

export function PapersScreen({ horseId }: { horseId: string }) {
  const { t, paper: labelOf } = useWording();
  const horse = useRecord('horses', horseId);
  const papers = useRecordsWhere('papers', 'horseId', horseId);
  const { has } = useAccess(horseId);
  const add = useAddPaper({ horseId });
  const [chosen, setChosen] = useState<Paper['kind']>();
  const kinds = PAPER_KINDS.filter((each) => papers.some((paper) => paper.kind === each));
  const kind = kinds.length > 1 ? kinds.find((each) => each === chosen) : undefined;
  const shown = papers.filter((paper) => !kind || paper.kind === kind);

  if (!horse) return <GoneScreen title={t('papers.title')} />;
  return (
    <Screen
      title={t('papers.title')}
      subtitle={horse.name}
      scroll={false}
      footer={
        has('log') && (
          <>
            <Notice message={add.error} />
            <Button icon="attach" label={t('papers.add')} onPress={add.run} />
          </>
        )
      }
    >
      <List
        items={orderBy(shown, ['createdAt'], ['desc'])}
        keyOf={({ id }) => id}
        renderItem={(paper) => <PaperCard paper={paper} />}
        header={
          kinds.length > 1 && (
            <ChoiceChips
              scroll
              label={t('papers.kind')}
              options={[undefined, ...kinds].map((value) => ({
                value,
                label: value ? labelOf(value) : t('timeline.any.kind'),
              }))}
              value={kind}
              onChange={setChosen}
            />
          )
        }
        empty={
          <NothingLogged
            horseId={horseId}
            right="log"
            icon={KIND_ICONS.paper}
            title={t('papers.emptyTitle')}
            body={t('papers.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
