import {useTranslation} from 'react-i18next';
import {StepIndicator} from '../../../components/StepIndicator';

const STEPS = ['file', 'columns', 'preview'] as const;

export function ImportProgress({currentStep}: {currentStep: (typeof STEPS)[number]}) {
  const {t} = useTranslation('stockImport');
  return (
    <StepIndicator
      labels={STEPS.map(step => t(`step.${step}`))}
      stepIndex={STEPS.indexOf(currentStep)}
    />
  );
}
