import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../utils/theme';
import {Card} from './Card';
import {Icon, IconTile, type IconName} from './Icon';
import {Column} from './Layout';
import {Text} from './Text';

interface RowCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  titleLineCount?: number;
  detail?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function RowCard({
  icon,
  tone,
  title,
  titleLineCount = 2,
  detail,
  trailing,
  onPress,
}: RowCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile name={icon} tone={tone} />
      <Column flex={1} gap={2}>
        <Text variant="strong" numberOfLines={titleLineCount}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {onPress && <Icon name="chevron-right" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', borderRadius: 12, padding: 12},
});
