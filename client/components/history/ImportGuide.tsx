import type { Import } from '@licol/domain/history/importRecord';
import { orderBy } from 'es-toolkit/array';
import { View } from 'react-native';
import { useWording } from '../../hooks/history/useWording';
import { useRecordsWhere } from '../../hooks/useRecords';
import { dotted } from '../../utils/dotted';
import { Button, Card, Section, Text } from '../kit';
import { FactList } from './FactList';

const MOST_LISTED = 20;
const FACTS = [
  ['layout', 'grid-outline'],
  ['words', 'chatbubble-outline'],
  ['once', 'checkmark-done-outline'],
] as const;

export function ImportGuide({ onUndo }: { onUndo(earlier: Import): unknown }) {
  const { t, format } = useWording();
  const imports = orderBy(useRecordsWhere('imports', 'undone', false), ['createdAt'], ['desc']);
  return (
    <>
      <Text variant="title" role="heading">
        {t('import.guideTitle')}
      </Text>
      <Text color="subtle">{t('import.guideBody')}</Text>
      <FactList
        facts={FACTS.map(([fact, icon]) => ({
          icon,
          title: t(`import.guide.${fact}.title`),
          body: t(`import.guide.${fact}.body`),
        }))}
      />
      {imports.length > 0 && (
        <Section title={t('import.earlier')}>
          {imports.slice(0, MOST_LISTED).map((earlier) => (
            <Card key={earlier.id} className="flex-row items-center gap-3">
              <View className="flex-1">
                <Text variant="strong" color="ink" numberOfLines={2}>
                  {earlier.fileName}
                </Text>
                <Text variant="caption">
                  {dotted(
                    format.date(earlier.createdAt),
                    t('timeline.count', { count: earlier.added + earlier.completed }),
                  )}
                </Text>
              </View>
              <Button
                small
                variant="quiet"
                label={t('common:undo')}
                spokenLabel={t('import.undoLabel', { fileName: earlier.fileName })}
                onPress={() => onUndo(earlier)}
              />
            </Card>
          ))}
        </Section>
      )}
    </>
  );
}
