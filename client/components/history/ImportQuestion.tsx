import { isOwn } from '@licol/domain/care/horse';
import { inLanguage } from '@licol/domain/common/language';
import type { Question } from '@licol/domain/history/import/questions';
import { useState } from 'react';
import { View } from 'react-native';
import { useWording } from '../../hooks/history/useWording';
import { useRecords } from '../../hooks/useRecords';
import { questionWords } from '../../utils/history/questionWords';
import { Badge, Button, Card, ChoiceChips, DateField, IconButton, Text, TextField } from '../kit';

/** More answers than this are folded away once there is one. */
const MOST_ALWAYS_SHOWN = 2;

interface Props<Asked = Question> {
  question: Asked;
  answer?: string;
  onAnswer(answer: string): void;
}

function CellAnswer({
  question,
  answer,
  onAnswer,
  label,
}: Props<Question & { about: 'cell' }> & { label: string }) {
  const { t, format } = useWording();
  const [typed, setTyped] = useState(answer ?? question.typed);
  const reason = inLanguage(question.reason, format.language);
  const error = question.isOpen && answer !== undefined && answer === question.answer ? reason : undefined;
  if (question.column === 'date')
    return <DateField hideLabel label={label} error={error} value={answer ?? ''} onChange={onAnswer} />;
  const apply = () => typed.trim() !== answer && onAnswer(typed.trim());
  return (
    <TextField
      hideLabel
      label={label}
      hint={question.isOpen ? reason : undefined}
      error={error}
      value={typed}
      onChangeText={setTyped}
      returnKeyType="done"
      onSubmitEditing={apply}
      onEndEditing={apply}
      trailing={<IconButton variant="bare" icon="checkmark" label={t('import.apply')} onPress={apply} />}
    />
  );
}

export function ImportQuestion({ question, answer, onAnswer }: Props) {
  const wording = useWording();
  const { t } = wording;
  const { title, detail, options } = questionWords(question, useRecords('horses').filter(isOwn), wording);
  const [isUnfolded, setUnfolded] = useState(false);
  const chosen = options.find(({ value }) => value === answer);

  function renderAnswer() {
    if (question.about === 'cell') return <CellAnswer {...{ question, answer, onAnswer }} label={title} />;
    if (chosen && !isUnfolded && options.length > MOST_ALWAYS_SHOWN) {
      return (
        <View className="flex-row items-center gap-3">
          <Text variant="value" className="flex-1">
            {chosen.label}
          </Text>
          <Button
            small
            variant="quiet"
            label={t('import.change')}
            spokenLabel={t('import.changeAnswer', { question: title })}
            onPress={() => setUnfolded(true)}
          />
        </View>
      );
    }
    return (
      <ChoiceChips
        label={title}
        options={options}
        value={answer}
        onChange={(value) => {
          setUnfolded(false);
          onAnswer(value);
        }}
      />
    );
  }

  return (
    <Card className="gap-2.5">
      <View className="gap-0.5">
        <Text variant="strong" color="ink">
          {title}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
      {answer === undefined && <Badge tone="warning" label={t('import.unanswered')} />}
      {renderAnswer()}
    </Card>
  );
}
