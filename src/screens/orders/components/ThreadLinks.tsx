import {canReadTechPack, isThreadWritable} from '@seamlane/contract';
import type {ThreadDetail} from '@seamlane/contract/orders';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Column} from '../../../components/Layout';
import {CountBadge} from '../../../components/Pill';
import {RowCard} from '../../../components/RowCard';
import {usePermission} from '../../../context/sessionContext';
import {AssigneesSheet} from '../../team/components/AssigneesSheet';
import {useThreadNavigation} from '../useThreadNavigation';

export function ThreadLinks({thread}: {thread: ThreadDetail}) {
  const {t} = useTranslation('orders');
  const {openTab} = useThreadNavigation(thread.threadId);
  const canAssign = usePermission('team.manage') && isThreadWritable(thread);
  const [isAssigning, setIsAssigning] = useState(false);
  return (
    <Column gap={8}>
      {canReadTechPack(thread.offerState) && (
        <RowCard
          icon="ruler-square"
          title={t('tab.tech-pack')}
          detail={t('techPackHint')}
          onPress={() => openTab('tech-pack')}
        />
      )}
      <RowCard
        icon="message-text-outline"
        title={t('tab.chat')}
        detail={t('chatHint')}
        trailing={<CountBadge count={thread.unreadCount} />}
        onPress={() => openTab('chat')}
      />
      <RowCard
        icon="timeline-check-outline"
        title={t('tab.steps')}
        detail={t('stepsHint')}
        onPress={() => openTab('steps')}
      />
      {canAssign && (
        <RowCard
          icon="account-multiple-plus-outline"
          title={t('assignMembers')}
          detail={t('assignMembersHint')}
          onPress={() => setIsAssigning(true)}
        />
      )}
      {isAssigning && (
        <AssigneesSheet threadId={thread.threadId} onClose={() => setIsAssigning(false)} />
      )}
    </Column>
  );
}
