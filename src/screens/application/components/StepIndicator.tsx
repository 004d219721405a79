import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/themeContext';
import {GUTTER} from '../../../utils/theme';

const STEPS = ['types', 'details', 'agreement'] as const;

export function StepIndicator({stepIndex}: {stepIndex: number}) {
  const {t} = useTranslation('application');
  const {colors} = useTheme();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('progress', {number: stepIndex + 1, total: STEPS.length})}
      align="flex-start"
      style={[styles.indicator, {borderColor: colors.cardBorder}]}>
      {STEPS.map((step, index) => (
        <Column key={step} flex={1} gap={6}>
          <View
            style={[
              styles.bar,
              {backgroundColor: index <= stepIndex ? colors.primaryText : colors.chip},
            ]}
          />
          <Text variant="captionStrong" tone={index === stepIndex ? 'primary' : 'muted'}>
            {`${index + 1}. ${t(`step.${step}`)}`}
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
