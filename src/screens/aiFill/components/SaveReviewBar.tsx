import {StackActions, useNavigation} from '@react-navigation/native';
import {isApiFailure, useErrorText} from '@seamlane/client';
import {buildProfileChanges, type Proposal} from '@seamlane/contract/ai-fill';
import type {Profile} from '@seamlane/contract/profiles';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {ActionBar} from '../../../components/ScrollBody';
import {showToast} from '../../../components/Toast';
import {useIsOnline} from '../../../context/connectivityContext';
import {useDiscardAiDraftMutation} from '../../../services/aiFillApi';
import {useUpdateProfileMutation} from '../../../services/profileApi';

interface SaveReviewBarProps {
  profile: Profile;
  acceptedProposals: Proposal[];
  undecidedCount: number;
  onSaved: () => void;
}

/** The review has no form fields to mark, so a refused field is named here. */
function SaveError({error, proposals}: {error: unknown; proposals: Proposal[]}) {
  const {t} = useTranslation('labels');
  const {describeFailure, translateError} = useErrorText();
  const fieldError = isApiFailure(error) ? error.fields?.[0] : undefined;
  const field = proposals.find(proposal => fieldError?.path.startsWith(proposal.field))?.field;
  const message =
    field && fieldError
      ? `${t(`profileField.${field}`)}: ${translateError(fieldError)}`
      : describeFailure(error);
  return <Banner tone="danger" message={message} />;
}

export function SaveReviewBar({
  profile,
  acceptedProposals,
  undecidedCount,
  onSaved,
}: SaveReviewBarProps) {
  const {t} = useTranslation(['aiFill', 'profile', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [updateProfile, {error, isLoading}] = useUpdateProfileMutation();
  const [discardAiDraft] = useDiscardAiDraftMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function saveProposals() {
    const {data} = await updateProfile({body: buildProfileChanges(profile, acceptedProposals)});
    if (data) {
      void discardAiDraft();
      onSaved();
      showToast('success', t('profile:saved'));
      navigation.dispatch(StackActions.popTo('Profile'));
    }
  }

  return (
    <ActionBar>
      <OfflineNotice />
      {error && <SaveError error={error} proposals={acceptedProposals} />}
      <Button
        label={t('saveAccepted', {count: acceptedProposals.length})}
        isLoading={isLoading}
        disabled={!isOnline || acceptedProposals.length === 0}
        onPress={undecidedCount > 0 ? () => setIsConfirming(true) : saveProposals}
      />
      {isConfirming && (
        <ConfirmSheet
          tone="primary"
          icon="content-save-outline"
          title={t('undecidedTitle')}
          message={t('undecidedMessage', {count: undecidedCount})}
          confirmLabel={t('common:save')}
          onConfirm={saveProposals}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ActionBar>
  );
}
