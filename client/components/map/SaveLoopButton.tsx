import type { NamedLoop } from '@licol/domain/map/savedLoop';
import { isEqual } from 'es-toolkit/predicate';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeedback } from '../../hooks/useFeedback';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useRecords } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import { IconButton } from '../kit';

export function SaveLoopButton(named: NamedLoop) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const { records } = useStores();
  const { done, failed } = useFeedback();
  const asMember = useMemberAction();
  const saved = useRecords('savedLoops').find(
    ({ mode, loop }) => mode === named.mode && isEqual(loop.geometry, named.loop.geometry),
  );
  const save = useAction(() => records.create('savedLoops', named).then(() => done(t('loop.saved')), failed));

  return saved ? (
    <IconButton
      variant="gold"
      icon="bookmark"
      label={t('loop.openSaved')}
      onPress={() => navigation.navigate('SavedLoop', { loopId: saved.id })}
    />
  ) : (
    <IconButton icon="bookmark-outline" label={t('loop.save')} onPress={asMember(save.run)} />
  );
}
