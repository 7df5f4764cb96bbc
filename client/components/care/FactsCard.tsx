import { View } from 'react-native';
import { Card, Text } from '../kit';

interface Fact {
  label: string;
  value: string | null | undefined | false;
  /** Short facts sit two to a line, and prose is set in a lighter weight. */
  shape?: 'short' | 'prose';
}

/** Facts with no value are left out. */
export function FactsCard({ facts }: { facts: Fact[] }) {
  const known = facts.filter(({ value }) => value);
  if (known.length === 0) return null;
  return (
    <Card>
      {/* A phone would count the card's padding into each half, and only one would fit. */}
      <View className="flex-row flex-wrap gap-y-4">
        {known.map(({ label, value, shape }) => (
          <View
            key={label}
            className={`gap-0.5 ${shape === 'short' ? 'min-w-[50%] max-w-full pr-3' : 'w-full'}`}
          >
            <Text variant="label">{label}</Text>
            <Text selectable variant={shape === 'prose' ? 'body' : 'value'}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
