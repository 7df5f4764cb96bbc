import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useLargeText } from '../../hooks/useLargeText';
import { useSingleTap } from '../../hooks/useSingleTap';
import { Card, Icon, IconTile, Text, type IconName, type Tone } from '../kit';
import { TONES } from '../kit/tones';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** Where the care stands, in the row's tone. */
  status?: string;
  tone?: Tone;
  /** Shown under the status. */
  note?: ReactNode;
  figure?: string | null;
  onPress?(): unknown;
  /** Buttons beside the row. */
  children?: ReactNode;
}

export function CareRow({
  icon,
  title,
  detail,
  status,
  tone = 'neutral',
  note,
  figure,
  onPress,
  children,
}: Props) {
  const isLargeText = useLargeText();
  const iconIfRoom = isLargeText ? 'hidden' : 'hidden roomy:flex';
  return (
    <View className="flex-row items-center gap-1.5 px-3">
      <Pressable
        role={onPress && 'button'}
        disabled={!onPress}
        onPress={() => onPress?.()}
        className="min-h-[68px] flex-1 flex-row items-center gap-2.5 py-3 active:opacity-70"
      >
        <View className={children || status ? iconIfRoom : 'flex'}>
          <IconTile name={icon} tone={tone} />
        </View>
        <View className="flex-1 pl-0.5">
          <Text variant="strong" color="ink">
            {title}
          </Text>
          {!!detail && (
            <Text variant="caption" numberOfLines={2}>
              {detail}
            </Text>
          )}
          {!!status && (
            <Text variant="caption" color={TONES[tone].text} style={{ fontWeight: '700' }}>
              {status}
            </Text>
          )}
          {note}
        </View>
        {figure ? (
          <Text variant="strong" color="ink">
            {figure}
          </Text>
        ) : (
          !children && onPress && <Icon name="chevron-forward" color="muted" />
        )}
      </Pressable>
      {children}
    </View>
  );
}

interface ActionProps {
  icon: IconName;
  label: string;
  /** What the action is about, for a screen reader. */
  subject: string;
  main?: boolean;
  onPress(): unknown;
}

export function RowAction({ icon, label, subject, main, onPress }: ActionProps) {
  const color = main ? 'brand' : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${subject}`}
      onPress={() => onPress()}
      className={`min-h-[52px] min-w-[50px] max-w-[80px] items-center justify-center rounded-2xl px-1 active:opacity-70 ${main ? 'bg-ink' : 'bg-hairline'}`}
    >
      <Icon name={icon} size={18} color={color} />
      <Text
        variant="strong"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={{ fontSize: 11, textAlign: 'center' }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function DoneAction({ onPress, ...action }: Omit<ActionProps, 'icon' | 'label'>) {
  const { t } = useTranslation('care');
  const press = useSingleTap(useAction(onPress).run);
  return <RowAction {...action} icon="checkmark" label={t('actions.done')} onPress={press} />;
}

/** A card of rows, with a hairline between them. */
export function Rows({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      <View className="-mt-px">
        {Children.map(children, (row) => row && <View className="border-t border-hairline">{row}</View>)}
      </View>
    </Card>
  );
}
