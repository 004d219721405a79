import {useErrorText} from '@seamlane/client';
import {NOTIFICATION_TOGGLES, type NotificationToggle} from '@seamlane/contract/notifications';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../components/Icon';
import {LinkRow, SettingsGroup, SwitchRow} from '../../../components/SettingsGroup';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {showToast} from '../../../components/Toast';
import {useIsOnline} from '../../../context/connectivityContext';
import {useShowFailure} from '../../../hooks/useShowFailure';
import {
  useDeviceRegistration,
  useGetNotificationSettingsQuery,
  useSetNotificationToggleMutation,
} from '../../../services/notificationsApi';
import {TOPIC_ICONS} from './topicIcons';

const TOGGLE_ICONS: Record<NotificationToggle, IconName> = {
  push: 'bell-ring-outline',
  mail: 'email-outline',
  ...TOPIC_ICONS,
};

export function NotificationSettings() {
  const {t} = useTranslation(['notificationList', 'common', 'labels']);
  const {describeFailure} = useErrorText();
  const showFailure = useShowFailure();
  const isOnline = useIsOnline();
  const {data: settings, error, isError, refetch} = useGetNotificationSettingsQuery();
  const [setToggle] = useSetNotificationToggleMutation();
  const [registerDevice, {data: registration}] = useDeviceRegistration();

  async function requestPermission() {
    const result = await registerDevice();
    if (result.error) {
      showFailure(result.error);
    } else if (!result.data.isPermitted) {
      showToast('warning', t('pushDenied'));
    }
  }

  return (
    <SettingsGroup title={t('common:notifications')}>
      {!isError && !settings && (
        <Skeleton>
          {NOTIFICATION_TOGGLES.map(toggle => (
            <SkeletonBlock key={toggle} height={46} />
          ))}
        </Skeleton>
      )}
      {isError && !settings && (
        <LinkRow
          icon="cloud-alert-outline"
          tone="warning"
          title={t('reloadSettings')}
          hint={describeFailure(error)}
          onPress={refetch}
        />
      )}
      {settings?.push && registration?.isPermitted === false && (
        <LinkRow
          icon="bell-alert-outline"
          tone="warning"
          title={t('allowPush')}
          hint={t('allowPushHint')}
          onPress={requestPermission}
        />
      )}
      {settings &&
        NOTIFICATION_TOGGLES.map(toggle => (
          <SwitchRow
            key={toggle}
            icon={TOGGLE_ICONS[toggle]}
            title={toggle === 'push' || toggle === 'mail' ? t(toggle) : t(`labels:topic.${toggle}`)}
            hint={t(`hint.${toggle}`)}
            value={settings[toggle]}
            disabled={!isOnline}
            onChange={isEnabled =>
              setToggle({body: {toggle, isEnabled}}).unwrap().catch(showFailure)
            }
          />
        ))}
    </SettingsGroup>
  );
}
