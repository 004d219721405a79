import {useNavigation} from '@react-navigation/native';
import {canSubmitApplication} from '@seamlane/contract/applications';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {RowsSkeleton} from '../../components/Skeleton';
import {useSession} from '../../context/sessionContext';
import {useGetApplicationFormQuery} from '../../services/applicationsApi';
import {Screen} from '../layout/Screen';
import {ApplicationWizard} from './components/ApplicationWizard';
import {InvitationList} from './components/InvitationList';
import {useApplicationDraft} from './useApplicationDraft';
import {useOpenInvitations} from './useOpenInvitations';

/** An invited person sees their invitations first, and anyone else the wizard. */
function ApplicationContent() {
  const {invitations, isLoading} = useOpenInvitations();
  const applicationForm = useGetApplicationFormQuery();
  const [hasChosenToApply, setHasChosenToApply] = useState(false);

  if (isLoading) {
    return <RowsSkeleton />;
  }
  if (invitations.length > 0 && !hasChosenToApply) {
    return <InvitationList invitations={invitations} onApply={() => setHasChosenToApply(true)} />;
  }
  return <QueryView query={applicationForm}>{form => <ApplicationWizard {...form} />}</QueryView>;
}

export function ApplicationScreen() {
  const {t} = useTranslation('application');
  const navigation = useNavigation();
  const canSubmit = canSubmitApplication(useSession().business?.status);
  const {clearDraft} = useApplicationDraft(null);

  // The screen closes after a submission from this device or from another.
  useEffect(() => {
    if (!canSubmit) {
      clearDraft();
      navigation.goBack();
    }
  }, [canSubmit, clearDraft, navigation]);

  return <Screen title={t('screenTitle')}>{canSubmit && <ApplicationContent />}</Screen>;
}
