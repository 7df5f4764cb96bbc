import type { Right } from '@licol/domain/sharing/roles';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnerName } from '../../hooks/care/useHorses';
import { useAccess } from '../../hooks/useAccess';
import { EmptyState } from '../kit';

interface Props extends ComponentProps<typeof EmptyState> {
  horseId: string | undefined;
  /** What it takes to follow the advice. */
  right: Right;
}

/** A horse's empty list. Someone whose role cannot fill it is told who will. */
export function NothingLogged({ horseId, right, ...advice }: Props) {
  const { t } = useTranslation('sharing');
  const name = useOwnerName(horseId);
  const { icon, title } = advice;
  return useAccess(horseId).has(right) ? (
    <EmptyState {...advice} />
  ) : (
    <EmptyState icon={icon} title={title} body={t('nothingLogged', { name })} />
  );
}
