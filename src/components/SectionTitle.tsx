import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/themeContext';
import {Row} from './Layout';
import {Text} from './Text';

export function SectionTitle({title, trailing}: {title: string; trailing?: ReactNode}) {
  return (
    <Row style={styles.row}>
      <View style={[styles.bar, {backgroundColor: useTheme().colors.primaryText}]} />
      <Text role="heading" aria-level={2} variant="section" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginTop: 8},
  bar: {width: 4, height: 16, borderRadius: 2},
  title: {flex: 1},
});
