import type {Figure} from '@seamlane/client/scorecards';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {IconTile, type IconName} from '../../../components/Icon';
import {Column, Divider, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';

const ICONS: Record<Figure['key'], IconName> = {
  onTimeShipping: 'truck-check-outline',
  firstRoundApproval: 'tshirt-crew-outline',
  responseTime: 'timer-outline',
  acceptance: 'handshake-outline',
  stockFreshness: 'package-variant',
  volume: 'clipboard-check-outline',
};

export function FigureCard({figure}: {figure: Figure}) {
  const {key, label, value, basis, hasData} = figure;
  return (
    <Card testID={`figure-${key}`} style={styles.card}>
      <Column accessible gap={8} style={styles.growing}>
        <Row>
          <IconTile name={ICONS[key]} size={32} tone={hasData ? 'primary' : 'neutral'} />
          <Text variant={hasData ? 'section' : 'strong'} tone={hasData ? 'text' : 'muted'}>
            {value}
          </Text>
        </Row>
        <Text variant="label" tone="neutral" style={styles.growing}>
          {label}
        </Text>
        <Divider />
        <Text variant="caption" tone="muted">
          {basis}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({card: {flex: 1, padding: 14}, growing: {flexGrow: 1}});
