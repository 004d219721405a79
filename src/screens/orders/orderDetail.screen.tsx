import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {isThreadWritable} from '@seamlane/contract';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenParams, ScreenProps} from '../../../models/navigation';
import {IconButton} from '../../components/Button';
import {isRefusal, RefusedState} from '../../components/QueryView';
import {usePermission} from '../../context/sessionContext';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useGetThreadQuery} from '../../services/ordersApi';
import {usePrefetchTimeline} from '../../services/stepsApi';
import {ChatPanel} from '../chat/ChatPanel';
import {Screen} from '../layout/Screen';
import {StepsPanel} from '../steps/StepsPanel';
import {AssigneesSheet} from '../team/components/AssigneesSheet';
import {TechPackPanel} from '../techPack/TechPackPanel';
import {OrderSummaryBar} from './components/OrderSummaryBar';
import {listOrderTabs, OrderTabs} from './components/OrderTabs';

const PANELS = {chat: ChatPanel, steps: StepsPanel, 'tech-pack': TechPackPanel};

/** Each panel loads its own data, so it opens even when the order's summary is not cached. */
export function OrderDetailScreen({route}: ScreenProps<'OrderDetail'>) {
  const {threadId, tab: requestedTab} = route.params;
  const {t} = useTranslation('orders');
  const navigation = useNavigation<NavigationProp<ScreenParams, 'OrderDetail'>>();
  const {currentData: thread, error} = useGetThreadQuery({params: {threadId}});
  const prefetchTimeline = usePrefetchTimeline();
  const canAssign =
    usePermission('team.manage') && thread !== undefined && isThreadWritable(thread);
  const [isAssigning, setIsAssigning] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const tabs = listOrderTabs(thread);
  const selectedTab = tabs.includes(requestedTab) ? requestedTab : 'chat';
  const Panel = PANELS[selectedTab];
  // On a small phone, the summary, the tabs and the keyboard would leave the messages no height.
  const isTypingMessage = isKeyboardVisible && selectedTab === 'chat';

  // The steps of an order that has been opened can then be read offline.
  useEffect(() => void prefetchTimeline({params: {threadId}}), [prefetchTimeline, threadId]);

  if (isRefusal(error)) {
    return (
      <Screen title={t('order')}>
        <RefusedState error={error} />
      </Screen>
    );
  }

  return (
    <Screen
      title={thread?.reference ?? t('order')}
      subtitle={thread?.title}
      headerButtons={
        canAssign && (
          <IconButton
            icon="account-multiple-plus-outline"
            tone="onPrimary"
            label={t('assignMembers')}
            onPress={() => setIsAssigning(true)}
          />
        )
      }>
      {thread && !isTypingMessage && <OrderSummaryBar thread={thread} />}
      {!isTypingMessage && (
        <OrderTabs
          tabs={tabs}
          selectedTab={selectedTab}
          unreadCount={thread?.unreadCount ?? 0}
          onSelect={tab => navigation.setParams({tab})}
        />
      )}
      <Panel key={threadId} threadId={threadId} />
      {isAssigning && <AssigneesSheet threadId={threadId} onClose={() => setIsAssigning(false)} />}
    </Screen>
  );
}
