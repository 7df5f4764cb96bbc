import { namesIn } from '@licol/domain/history/yard';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createWording } from '../../utils/history/wording';
import { useFormat } from '../useFormat';
import { useRecords } from '../useRecords';

export function useWording() {
  const { i18n } = useTranslation();
  const format = useFormat();
  const horses = useRecords('horses');
  const practitioners = useRecords('practitioners');
  return useMemo(
    () => createWording(i18n, format, namesIn({ horses, practitioners })),
    [i18n, format, horses, practitioners],
  );
}
