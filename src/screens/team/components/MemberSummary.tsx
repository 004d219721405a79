import {useNavigation} from '@react-navigation/native';
import type {Member} from '@seamlane/contract/team';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {SettingsGroup, SwitchRow} from '../../../components/SettingsGroup';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../context/connectivityContext';
import {useShowFailure} from '../../../hooks/useShowFailure';
import {useUpdateMemberMutation} from '../../../services/teamApi';
import {useResendInvitation} from '../useResendInvitation';
import {RemoveMemberSheet} from './RemoveMemberSheet';

function MemberCard({member}: {member: Member}) {
  const {t} = useTranslation(['team', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {resendInvitation, isResending} = useResendInvitation(member);
  const [isRemoving, setIsRemoving] = useState(false);
  const isInvited = member.inviteStatus === 'invited';

  return (
    <Card>
      <Row gap={12}>
        <IconTile
          isRound
          size={50}
          name={isInvited ? 'email-outline' : 'account-outline'}
          tone={isInvited ? 'warning' : 'primary'}
        />
        <Column flex={1} gap={2}>
          <Text variant="heading">{member.name ?? member.email}</Text>
          <Text variant="small" tone="muted">
            {isInvited ? t('notJoined') : member.email}
          </Text>
        </Column>
      </Row>
      <Text variant="small" tone="muted">
        {t('memberRights')}
      </Text>
      <Row wrap justify="flex-end">
        {isInvited && (
          <Button
            isCompact
            variant="secondary"
            icon="email-sync-outline"
            label={t('resend')}
            isLoading={isResending}
            disabled={!isOnline}
            onPress={resendInvitation}
          />
        )}
        <Button
          isCompact
          variant="danger"
          icon="account-remove-outline"
          label={t('common:remove')}
          onPress={() => setIsRemoving(true)}
        />
      </Row>
      {isRemoving && (
        <RemoveMemberSheet
          member={member}
          onRemoved={() => navigation.goBack()}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Card>
  );
}

/** A member's details and actions, and their "All orders" switch. */
export function MemberSummary({member}: {member: Member}) {
  const {t} = useTranslation('team');
  const isOnline = useIsOnline();
  const showFailure = useShowFailure();
  const [updateMember] = useUpdateMemberMutation();

  function setSeesAllOrders(seesAllOrders: boolean) {
    updateMember({params: {memberId: member.id}, body: {seesAllOrders}})
      .unwrap()
      .catch(showFailure);
  }

  return (
    <Column gap={20}>
      <MemberCard member={member} />
      <SettingsGroup title={t('visibleOrders')}>
        <SwitchRow
          icon="clipboard-text-multiple-outline"
          title={t('allOrders')}
          hint={t('allOrdersHint')}
          value={member.seesAllOrders}
          disabled={!isOnline}
          onChange={setSeesAllOrders}
        />
      </SettingsGroup>
    </Column>
  );
}
