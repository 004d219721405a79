import {useLanguage} from '@seamlane/client';
import {timeZoneSchema} from '@seamlane/contract';
import type {ApplicationForm} from '@seamlane/contract/applications';
import {omit} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StepIndicator} from '../../../components/StepIndicator';
import {useServices} from '../../../context/servicesContext';
import {sessionRefreshed} from '../../../features/authSlice';
import {useHardwareBack} from '../../../hooks/useHardwareBack';
import {useAppDispatch} from '../../../hooks/useStore';
import {useSubmitApplicationMutation} from '../../../services/applicationsApi';
import {useApplicationDraft} from '../useApplicationDraft';
import {AgreementStep} from './AgreementStep';
import {BusinessDetailsStep} from './BusinessDetailsStep';
import {BusinessTypeStep} from './BusinessTypeStep';

const STEPS = ['types', 'details', 'agreement'] as const;

export function ApplicationWizard({agreement, submitted}: ApplicationForm) {
  const {t} = useTranslation('application');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const {locale} = useServices();
  const [submitApplication] = useSubmitApplicationMutation();
  const {readDraft, updateDraft} = useApplicationDraft(submitted);
  const draft = readDraft();
  const [stepIndex, setStepIndex] = useState(draft.stepIndex);
  useHardwareBack(stepIndex > 0, () => openStep(stepIndex - 1));

  function openStep(index: number) {
    updateDraft({stepIndex: index});
    setStepIndex(index);
  }

  async function submitDraft() {
    const body = {
      ...omit(readDraft(), ['stepIndex']),
      timeZone: timeZoneSchema.safeParse(locale.timeZone).data ?? 'UTC',
      agreementVersion: agreement.version,
      agreementLanguage: language,
      isAgreementAccepted: true,
    };
    dispatch(sessionRefreshed(await submitApplication({body}).unwrap()));
  }

  return (
    <>
      <StepIndicator labels={STEPS.map(step => t(`step.${step}`))} stepIndex={stepIndex} />
      {stepIndex === 0 && (
        <BusinessTypeStep draft={draft} onChange={updateDraft} onSubmit={() => openStep(1)} />
      )}
      {stepIndex === 1 && (
        <BusinessDetailsStep
          draft={draft}
          onChange={updateDraft}
          onPrevious={() => openStep(0)}
          onSubmit={() => openStep(2)}
        />
      )}
      {stepIndex === 2 && (
        <AgreementStep
          agreement={agreement}
          draft={draft}
          onChange={updateDraft}
          onPrevious={() => openStep(1)}
          onSubmit={submitDraft}
        />
      )}
    </>
  );
}
