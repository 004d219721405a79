import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/themeContext';
import {GUTTER} from '../utils/theme';
import {Column, Row} from './Layout';
import {Text} from './Text';

/** A wizard's progress through the steps that `labels` name. */
export function StepIndicator({labels, stepIndex}: {labels: string[]; stepIndex: number}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('currentStep', {
        number: stepIndex + 1,
        total: labels.length,
        name: labels[stepIndex],
      })}
      align="flex-start"
      style={[styles.indicator, {borderColor: colors.cardBorder}]}>
      {labels.map((label, index) => (
        <Column key={label} flex={1} gap={6}>
          <View
            style={[
              styles.bar,
              {backgroundColor: index <= stepIndex ? colors.primaryText : colors.chip},
            ]}
          />
          <Text variant="captionStrong" tone={index === stepIndex ? 'primary' : 'muted'}>
            {`${index + 1}. ${label}`}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: {padding: GUTTER, paddingBottom: 10, borderBottomWidth: 1},
  bar: {height: 5, borderRadius: 3},
});
