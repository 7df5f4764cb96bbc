import { HEADINGS, wordIn } from '@licol/domain/history/careSheet';
import { View } from 'react-native';
import { useWording } from '../../hooks/history/useWording';
import { Card, Text } from '../kit';

const GROUPS = {
  required: ['horse', 'type', 'date'],
  optional: ['practitioner', 'cost', 'notes'],
} as const;

export function ImportGuide() {
  const { t, format } = useWording();
  return (
    <>
      <Text variant="title" role="heading">
        {t('import.guideTitle')}
      </Text>
      <Text color="subtle">{t('import.guideBody')}</Text>
      {(['required', 'optional'] as const).map((group) => (
        <Card key={group} className="gap-2.5">
          <Text variant="label">{t(`import.${group}`)}</Text>
          {GROUPS[group].map((column) => (
            <View key={column} className="flex-row items-baseline gap-3 border-t border-hairline pt-2.5">
              <Text variant="strong" color="ink" className="min-w-[36%]">
                {wordIn(format.language, HEADINGS[column])}
              </Text>
              <Text variant="caption" className="flex-1">
                {t(`import.columns.${column}`)}
              </Text>
            </View>
          ))}
        </Card>
      ))}
    </>
  );
}
