import { LEAD_CHOICES, MAX_LEADS } from '@licol/domain/health/reminderSettings';
import { union } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useLeadLabel } from '../../hooks/health/useReminders';
import { Field, MultiChoiceChips } from '../kit';

interface Props {
  value: number[];
  onChange(value: number[]): void;
  hint?: string;
}

const ascending = (minutes: number[]) => [...minutes].sort((a, b) => a - b);

export function LeadTimesField({ value, onChange, hint }: Props) {
  const { t } = useTranslation('health');
  const labelOf = useLeadLabel('short');
  return (
    <Field label={t('lead.label')} hint={hint}>
      <MultiChoiceChips
        label={t('lead.label')}
        options={ascending(union(LEAD_CHOICES, value)).map((each) => ({ value: each, label: labelOf(each) }))}
        value={value}
        onChange={(chosen) => onChange(ascending(chosen.slice(-MAX_LEADS)))}
      />
    </Field>
  );
}
