import type { Right } from '@licol/domain/sharing/roles';
import type { ReactNode } from 'react';
import { useAccess } from '../../hooks/useAccess';

interface Props {
  to: Right;
  horseId: string | undefined;
  children: ReactNode;
}

/** Shows what it holds only to someone whose role for the horse has that right. */
export function Allowed({ to, horseId, children }: Props) {
  return useAccess(horseId).has(to) && children;
}
