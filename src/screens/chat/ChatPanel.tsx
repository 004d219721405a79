import {memo, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {IconButton} from '../../components/Button';
import {Column, Row} from '../../components/Layout';
import {usePermission} from '../../context/sessionContext';
import {useTheme} from '../../context/themeContext';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {useGetPricingQuery} from '../../services/quotesApi';
import {ChatContext, type Overlay} from './chatContext';
import {ChatOverlay} from './components/ChatOverlay';
import {Composer} from './components/Composer';
import {LatestMessages, MatchedMessages} from './components/MessageHistory';
import type {MessageListHandle} from './components/MessageList';
import {MessageSearch} from './components/MessageSearch';

type ChatView = {name: 'latest'} | {name: 'search'} | {name: 'match'; seq: number};

function ThreadChat({threadId}: {threadId: string}) {
  const {t} = useTranslation('chat');
  const {colors} = useTheme();
  const {currentData: pricing} = useGetPricingQuery({params: {threadId}});
  const [view, setView] = useState<ChatView>({name: 'latest'});
  const [overlay, setOverlay] = useState<Overlay>();
  const latestList = useRef<MessageListHandle>(null);
  const isWritable = pricing?.isWritable ?? true;
  const canQuote = usePermission('quotes.send') && pricing?.isWritable === true;
  const chat = useMemo(
    () => ({threadId, pricing, canQuote, openOverlay: setOverlay}),
    [threadId, pricing, canQuote],
  );
  useHardwareBack(view.name !== 'latest', showLatest);

  function showLatest() {
    if (view.name === 'latest') {
      latestList.current?.scrollToEnd();
    } else {
      setView({name: 'latest'});
    }
  }

  if (view.name === 'search') {
    return (
      <MessageSearch
        threadId={threadId}
        onSelect={seq => setView({name: 'match', seq})}
        onClose={showLatest}
      />
    );
  }

  const searchButton = (
    <IconButton icon="magnify" label={t('searchChat')} onPress={() => setView({name: 'search'})} />
  );
  return (
    <ChatContext value={chat}>
      <Column flex={1} gap={0}>
        <Column flex={1}>
          {view.name === 'match' ? (
            <MatchedMessages seq={view.seq} onShowLatest={showLatest} />
          ) : (
            <LatestMessages ref={latestList} onShowLatest={showLatest} />
          )}
        </Column>
        <Column style={[styles.footer, {backgroundColor: colors.card, borderColor: colors.chip}]}>
          {isWritable ? (
            <Composer searchButton={searchButton} onSent={showLatest} />
          ) : (
            <Row style={styles.readOnlyNotice}>
              <Column flex={1}>
                <Banner tone="neutral" icon="lock-outline" message={t('readOnly')} />
              </Column>
              {searchButton}
            </Row>
          )}
        </Column>
      </Column>
      {overlay && (
        <ChatOverlay overlay={overlay} onSent={showLatest} onClose={() => setOverlay(undefined)} />
      )}
    </ChatContext>
  );
}

/** A thread's chat, filling its parent. Mount it only while it is visible: it marks messages as read. */
export const ChatPanel = memo(function ChatPanel({threadId}: {threadId: string}) {
  return <ThreadChat key={threadId} threadId={threadId} />;
});

const styles = StyleSheet.create({
  footer: {borderTopWidth: 1, paddingHorizontal: 8, paddingBottom: 8},
  readOnlyNotice: {paddingTop: 8},
});
