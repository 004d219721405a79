import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {ActionBar, ScrollBody} from '../../components/ScrollBody';
import {usePermission} from '../../context/sessionContext';
import {useOpenScreen} from '../../hooks/useOpenScreen';
import {useGetProfileQuery} from '../../services/profileApi';
import {Screen} from '../layout/Screen';
import {BusinessCard} from './components/BusinessCard';
import {CompletenessCard} from './components/CompletenessCard';
import {ProfileDetails} from './components/ProfileDetails';
import {ProfilePhotos} from './components/ProfilePhotos';
import {ProfileSkeleton} from './skeleton';

function OwnerActions() {
  const {t} = useTranslation('profile');
  const openScreen = useOpenScreen();
  return (
    <ActionBar>
      <ButtonRow>
        <Button
          flex={1}
          variant="secondary"
          icon="creation"
          label={t('fillWithAi')}
          onPress={() => openScreen('AiFill')}
        />
        <Button
          flex={1}
          icon="pencil-outline"
          label={t('editProfile')}
          onPress={() => openScreen('EditProfile')}
        />
      </ButtonRow>
    </ActionBar>
  );
}

export function ProfileScreen() {
  const {t} = useTranslation(['profile', 'common']);
  const canEdit = usePermission('profile.edit');
  const profileQuery = useGetProfileQuery();

  return (
    <Screen title={t('common:profile')}>
      <QueryView query={profileQuery} skeleton={<ProfileSkeleton />}>
        {profile => (
          <>
            <ScrollBody>
              <BusinessCard profile={profile} />
              {canEdit && <CompletenessCard profile={profile} />}
              {(canEdit || profile.photos.length > 0) && (
                <ProfilePhotos photos={profile.photos} canAdd={canEdit} />
              )}
              <ProfileDetails profile={profile} />
              {!canEdit && profile.updatedAt === null && (
                <EmptyState icon="store-edit-outline" message={t('emptyForMember')} />
              )}
            </ScrollBody>
            {canEdit && <OwnerActions />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
