import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/themeContext';
import {GUTTER} from '../../../utils/theme';

const STEPS = ['file', 'columns', 'preview'] as const;

export function StepIndicator({currentStep}: {currentStep: (typeof STEPS)[number]}) {
  const {t} = useTranslation('stockImport');
  const {colors} = useTheme();
  const currentIndex = STEPS.indexOf(currentStep);
  const label = t('currentStep', {
    number: currentIndex + 1,
    total: STEPS.length,
    name: t(`step.${currentStep}`),
  });

  return (
    <Row accessible role="img" aria-label={label} align="flex-start" style={styles.row}>
      {STEPS.map((step, index) => (
        <Column key={step} flex={1} gap={6}>
          <View
            style={[
              styles.bar,
              {backgroundColor: index <= currentIndex ? colors.primaryText : colors.chip},
            ]}
          />
          <Text variant="label" tone={step === currentStep ? 'primary' : 'muted'}>
            {t(`step.${step}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 6},
  bar: {height: 4, borderRadius: 2},
});
