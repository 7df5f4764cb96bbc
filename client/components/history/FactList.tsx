import { View } from 'react-native';
import { Card, IconTile, Text, type IconName } from '../kit';

interface Fact {
  icon: IconName;
  title: string;
  body: string;
}

export function FactRow({ icon, title, body }: Fact) {
  return (
    <View className="flex-row gap-3">
      <IconTile name={icon} tone="brand" />
      <View className="flex-1">
        <Text variant="strong" color="ink">
          {title}
        </Text>
        <Text variant="caption">{body}</Text>
      </View>
    </View>
  );
}

export function FactList({ facts }: { facts: Fact[] }) {
  return (
    <Card className="gap-4">
      {facts.map((fact) => (
        <FactRow key={fact.title} {...fact} />
      ))}
    </Card>
  );
}
