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

export function SaveLoopButton({ named }: { named: NamedLoop | null }) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const { savedLoops } = useStores();
  const { done, failed } = useFeedback();
  const asMember = useMemberAction();
  const saved = useRecords('savedLoops').find(
    ({ mode, loop }) =>
      mode === named?.mode &&
      loop.distanceM === named.loop.distanceM &&
      isEqual(loop.geometry, named.loop.geometry),
  );
  const save = useAction(() => savedLoops.create(named!).then(() => done(t('loop.saved')), failed));

  return saved ? (
    <IconButton
      variant="gold"
      icon="bookmark"
      label={t('loop.openSaved')}
      onPress={() => navigation.navigate('SavedLoop', { loopId: saved.id })}
    />
  ) : (
    <IconButton
      icon="bookmark-outline"
      label={t('loop.save')}
      disabled={!named}
      onPress={asMember(save.run)}
    />
  );
}
