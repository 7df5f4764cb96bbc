import { MEMBER_ROLES, type MemberRole } from '@licol/domain/sharing/roles';
import { useWatch, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useNow';
import { FormChoice, FormDate } from '../kit';

/** A member's role, and their last day if they have one. */
export function TermsFields<Values extends FieldValues & { role: MemberRole }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation('sharing');
  const [roleName, dayName] = ['role', 'lastDay'] as [Path<Values>, Path<Values>];
  const role: MemberRole = useWatch({ control, name: roleName });
  return (
    <>
      <FormChoice
        control={control}
        name={roleName}
        label={t('terms.role')}
        hint={t(`terms.roles.${role}`)}
        options={MEMBER_ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
      />
      <FormDate
        clearable
        control={control}
        name={dayName}
        label={t('terms.lastDay')}
        hint={t('terms.lastDayHint')}
        minimumDay={useToday()}
      />
    </>
  );
}
