import type { NamedLoop } from '@licol/domain/map/savedLoop';
import { useTranslation } from 'react-i18next';
import { useSaveLoop } from '../../hooks/map/useSavedLoops';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMemberAction } from '../../hooks/useMemberAction';
import { IconButton } from '../kit';

export function SaveLoopButton({ named }: { named: NamedLoop | null }) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const asMember = useMemberAction();
  const { saved, save } = useSaveLoop(named);

  return saved ? (
    <IconButton
      variant="gold"
      icon="bookmark"
      label={t('loop.openSaved')}
      onPress={() => navigation.navigate('SavedLoop', { loopId: saved.id })}
    />
  ) : (
    <IconButton icon="bookmark-outline" label={t('loop.save')} disabled={!named} onPress={asMember(save)} />
  );
}
