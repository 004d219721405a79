import type {Member} from '@seamlane/contract/team';
import {partition} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Pill} from '../../components/Pill';
import {QueryView} from '../../components/QueryView';
import {RowCard} from '../../components/RowCard';
import {ActionBar, ScrollBody} from '../../components/ScrollBody';
import {SectionTitle} from '../../components/SectionTitle';
import {useListMembersQuery} from '../../services/teamApi';
import {Screen} from '../layout/Screen';
import {InviteSheet} from './components/InviteSheet';
import {MemberRow} from './components/MemberRow';

function OwnerRow({owner}: {owner: Member}) {
  const {t} = useTranslation('labels');
  return (
    <RowCard
      icon="shield-account-outline"
      title={owner.name ?? owner.email}
      detail={owner.email}
      trailing={<Pill tone="primary" label={t('role.owner')} />}
    />
  );
}

function MemberList({members}: {members: Member[]}) {
  const {t} = useTranslation('team');
  const [activeMembers, invitedMembers] = partition(
    members,
    member => member.inviteStatus === 'active',
  );
  return (
    <ScrollBody>
      <SectionTitle title={t('people')} />
      {activeMembers.map(member =>
        member.role === 'owner' ? (
          <OwnerRow key={member.id} owner={member} />
        ) : (
          <MemberRow key={member.id} member={member} />
        ),
      )}
      {invitedMembers.length > 0 && <SectionTitle title={t('invited')} />}
      {invitedMembers.map(member => (
        <MemberRow key={member.id} member={member} />
      ))}
      {members.length === 1 && <EmptyState icon="account-group-outline" message={t('noMembers')} />}
    </ScrollBody>
  );
}

export function TeamScreen() {
  const {t} = useTranslation(['team', 'common']);
  const members = useListMembersQuery();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen isTabRoot title={t('common:team')}>
      <QueryView query={members}>
        {({items}) => (
          <>
            <MemberList members={items} />
            <ActionBar>
              <Button
                icon="account-plus-outline"
                label={t('invite')}
                onPress={() => setIsInviting(true)}
              />
            </ActionBar>
          </>
        )}
      </QueryView>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
