import {StyleSheet} from 'react-native';
import {IconTile, type IconName} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import type {Tone} from '../../../utils/theme';

interface StatusHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function StatusHeader({icon, tone, title, message}: StatusHeaderProps) {
  return (
    <Row gap={12} style={styles.header}>
      <IconTile isRound name={icon} tone={tone} size={50} />
      <Column flex={1} gap={2}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({header: {paddingVertical: 4}});
