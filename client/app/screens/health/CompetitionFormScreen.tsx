import { dayOfEvent } from '@licol/domain/care/careEvent';
import { RULE_SETS } from '@licol/domain/health/competitionProfile';
import { ATTESTED_FIELD, LOG_COMPLETE_FIELD, ruledDiseases } from '@licol/domain/health/vaccination';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FormChoice, FormDate, FormScreen, Section, SwitchRow, Text } from '../../../components/kit';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useCompetitionForm } from '../../../hooks/health/useCompetition';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useNow';

export function CompetitionFormScreen({ horseId }: { horseId: string }) {
  const { t } = useTranslation('health');
  const format = useFormat();
  const today = useToday();
  const { form, given } = useCompetitionForm(horseId);
  const { control } = form;
  const values = useWatch({ control });
  const needsEhv = useController({ control, name: 'needsEhv' }).field;
  const ruleSet = values.ruleSet || null;

  const passportFields = ruledDiseases({ ruleSet, needsEhv: !!needsEhv.value }).map((disease) => {
    const name = ATTESTED_FIELD[disease];
    const last = given.find(({ diseases }) => diseases.includes(disease));
    const lastDay = last && dayOfEvent(last, format.zone);
    const complete = LOG_COMPLETE_FIELD[disease];
    return (
      <View key={disease} className="gap-2">
        <FormDate
          control={control}
          name={name}
          label={t(`vaccines.attested.${disease}`)}
          maximumDay={today}
          clearable
        />
        {lastDay && !values[name] && (
          <Button
            small
            variant="quiet"
            className="self-start"
            label={t('vaccines.useLast', { day: format.day(lastDay) })}
            onPress={() => form.setValue(name, lastDay, { shouldDirty: true })}
          />
        )}
        {!values[name] && (
          <SwitchRow
            label={t(`vaccines.logComplete.${disease}`)}
            detail={t('vaccines.logCompleteDetail')}
            value={!!values[complete]}
            onChange={(value) => form.setValue(complete, value, { shouldDirty: true })}
          />
        )}
      </View>
    );
  });

  return (
    <FormScreen title={t('vaccines.rules')} subtitle={useHorseName(horseId)} form={form}>
      <FormChoice
        control={control}
        name="ruleSet"
        label={t('vaccines.ruleSet')}
        hint={t(`vaccines.ruleHints.${ruleSet ?? 'none'}`)}
        options={[null, ...RULE_SETS].map((value) => ({
          value,
          label: t(`vaccines.ruleSets.${value ?? 'none'}`),
        }))}
      />
      {ruleSet === 'ffe' && (
        <SwitchRow
          label={t('vaccines.needsEhv')}
          detail={t('vaccines.needsEhvDetail')}
          value={!!needsEhv.value}
          onChange={needsEhv.onChange}
        />
      )}
      {ruleSet && (
        <Section title={t('vaccines.passport')}>
          <Text color="subtle">{t('vaccines.passportBody')}</Text>
          {passportFields}
        </Section>
      )}
    </FormScreen>
  );
}
