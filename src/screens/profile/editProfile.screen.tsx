import {StackActions, useNavigation} from '@react-navigation/native';
import type {Profile} from '@seamlane/contract/profiles';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {FormError} from '../../components/form/Field';
import {UnsavedChangesGuard} from '../../components/form/UnsavedChangesGuard';
import {OfflineNotice} from '../../components/OfflineNotice';
import {QueryView} from '../../components/QueryView';
import {RowCard} from '../../components/RowCard';
import {ActionBar, ScrollBody} from '../../components/ScrollBody';
import {showToast} from '../../components/Toast';
import {useIsOnline} from '../../context/connectivityContext';
import {useOpenScreen} from '../../hooks/useOpenScreen';
import {useUploads} from '../../hooks/useUploads';
import {useGetProfileQuery} from '../../services/profileApi';
import {Screen} from '../layout/Screen';
import {ProfileFormFields} from './components/ProfileFormFields';
import {ProfileSkeleton} from './skeleton';
import {useProfileForm} from './useProfileForm';

function ProfileEditor({profile}: {profile: Profile}) {
  const {t} = useTranslation(['profile', 'common', 'errors']);
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const isOnline = useIsOnline();
  const uploads = useUploads();
  const form = useProfileForm(profile);
  const [isConfirmingSave, setIsConfirmingSave] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const isUploading = uploads.progress !== null;
  const openAiFill = () => openScreen('AiFill');

  // Leaving waits for a render, so that `UnsavedChangesGuard` no longer blocks it.
  useEffect(() => {
    if (isFinished) {
      navigation.dispatch(StackActions.popTo('Profile'));
    }
  }, [isFinished, navigation]);

  const saveAndLeave = form.createSaveHandler(() => {
    showToast('success', t('saved'));
    setIsFinished(true);
  });

  return (
    <>
      <ScrollBody>
        <RowCard
          icon="creation"
          title={t('fillWithAi')}
          detail={t('fillWithAiHint')}
          onPress={form.isDirty ? () => setIsConfirmingSave(true) : openAiFill}
        />
        <ProfileFormFields control={form.control} uploads={uploads} />
      </ScrollBody>
      <ActionBar>
        <OfflineNotice />
        <FormError control={form.control} />
        {form.hasOnlyFieldErrors && (
          <Banner tone="danger" message={t('errors:validation_failed')} />
        )}
        <Button
          label={t('common:save')}
          isLoading={form.isSubmitting}
          disabled={!isOnline || isUploading}
          onPress={saveAndLeave}
        />
      </ActionBar>
      {isConfirmingSave && (
        <ConfirmSheet
          tone="primary"
          icon="content-save-outline"
          title={t('saveFirstTitle')}
          message={t('saveFirstMessage')}
          confirmLabel={t('saveAndContinue')}
          onConfirm={form.createSaveHandler(openAiFill)}
          onClose={() => setIsConfirmingSave(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={!isFinished && (form.isDirty || isUploading)} />
    </>
  );
}

export function EditProfileScreen() {
  const {t} = useTranslation('profile');
  const profileQuery = useGetProfileQuery();
  return (
    <Screen title={t('editProfile')}>
      <QueryView query={profileQuery} skeleton={<ProfileSkeleton />}>
        {profile => <ProfileEditor profile={profile} />}
      </QueryView>
    </Screen>
  );
}
