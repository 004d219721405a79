import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/themeContext';
import type {Tone} from '../utils/theme';
import {Card} from './Card';
import {IconTile, type IconName} from './Icon';
import {Column, Row} from './Layout';
import {Text} from './Text';

interface NoticeCardProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  isHighlighted?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function NoticeCard({
  icon,
  tone,
  title,
  detail,
  isHighlighted,
  children,
  ...cardProps
}: NoticeCardProps) {
  const {colors, tones} = useTheme();
  const color = tone === 'neutral' ? colors.chip : tones[tone];
  return (
    <Card {...cardProps} style={[styles.card, isHighlighted && {borderColor: color}]}>
      <View style={[styles.strip, {backgroundColor: color}]} />
      <Row gap={12}>
        <IconTile name={icon} tone={tone} size={45} />
        <Column flex={1} gap={2}>
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: 16, overflow: 'hidden', paddingTop: 18},
  strip: {position: 'absolute', top: 0, left: 0, right: 0, height: 4},
});
