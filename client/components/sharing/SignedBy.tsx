import type { Day } from '@licol/domain/common/time';
import { View } from 'react-native';
import { useSignature } from '../../hooks/sharing/useSignature';
import type { Signed } from '../../utils/signatureWords';
import { Icon, Text } from '../kit';

interface Props {
  records: readonly (Signed & { id: string; horseId?: string | null })[];
  /** The day that the screen already names. */
  day?: Day;
}

/** A line for each person who did it, with the time. */
export function SignedBy({ records, day }: Props) {
  const signed = useSignature();
  return records.map((record) => {
    const words = signed(record, day);
    return (
      !!words && (
        <View key={record.id} className="flex-row items-center gap-1">
          <Icon name="person" size={12} color="subtle" />
          <Text variant="caption" color="body" className="flex-1">
            {words}
          </Text>
        </View>
      )
    );
  });
}
