import {ActionIcon, Box, Button, Center, Loader} from '@mantine/core';
import {useInViewport} from '@mantine/hooks';
import {getGrouping, type MessageWindow} from '@seamlane/client/chat';
import type {Pricing} from '@seamlane/contract/quotes';
import {IconArrowDown, IconMessages} from '@tabler/icons-react';
import {useEffect, useEffectEvent, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import classes from './chat.module.css';
import {MessageRow} from './MessageRow';

const LATEST_BUTTON_DISTANCE = 200;

export interface MessageListProps {
  ref?: Ref<HTMLDivElement>;
  threadId: string;
  pricing: Pricing | undefined;
  messageWindow: MessageWindow;
  peerReadSeq: number;
  firstUnreadSeq: number | undefined;
  /** The search result to scroll to and highlight. */
  matchedSeq?: number;
  onShowLatest: () => void;
}

/** A spinner at one end of the list, which calls `onLoad` when it scrolls into view. */
function PageLoader({onLoad}: {onLoad: () => void}) {
  const {t} = useTranslation();
  const {ref, inViewport} = useInViewport();
  const loadPage = useEffectEvent(onLoad);
  useEffect(() => {
    if (inViewport) {
      loadPage();
    }
  }, [inViewport]);

  return (
    <Center ref={ref} p="sm" style={{overflowAnchor: 'none'}}>
      <Loader role="progressbar" aria-label={t('loading')} size="xs" />
    </Center>
  );
}

export function MessageList({
  ref,
  messageWindow: {messages, hasOlder, hasNewer, loadOlder, loadNewer, retryLoad},
  peerReadSeq,
  firstUnreadSeq,
  matchedSeq,
  onShowLatest,
  ...rowProps
}: MessageListProps) {
  const {t} = useTranslation('chat');
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [initialSeq] = useState(matchedSeq ?? firstUnreadSeq);
  if (messages.length === 0) {
    return <EmptyState icon={IconMessages} message={t('empty')} />;
  }

  function trackScroll(scroller: HTMLElement) {
    setIsScrolledBack(-scroller.scrollTop > LATEST_BUTTON_DISTANCE);
    // At offset 0 the browser follows appended rows, which would skip over the next page.
    if (hasNewer && scroller.scrollTop > -1) {
      scroller.scrollTop = -1;
    }
  }

  return (
    <>
      {retryLoad && (
        <Button variant="light" radius={0} onClick={retryLoad}>
          {t('loadFailed')}
        </Button>
      )}
      <div
        ref={ref}
        role="log"
        aria-label={t('messages')}
        tabIndex={0}
        className={classes.scroller}
        onScroll={event => trackScroll(event.currentTarget)}>
        <Box pb="xs" mb="auto">
          {hasOlder && <PageLoader key={`older-${messages.length}`} onLoad={loadOlder} />}
          {messages.map((message, index) => (
            <MessageRow
              key={message.seq}
              {...rowProps}
              {...getGrouping(message, messages[index - 1])}
              message={message}
              isRead={message.seq <= peerReadSeq}
              isFirstUnread={message.seq === firstUnreadSeq}
              isHighlighted={message.seq === matchedSeq}
              isInitiallyVisible={message.seq === initialSeq}
            />
          ))}
          {hasNewer && <PageLoader key={`newer-${messages.length}`} onLoad={loadNewer} />}
        </Box>
      </div>
      {(isScrolledBack || matchedSeq !== undefined) && (
        <ActionIcon
          variant="default"
          size="xl"
          radius="xl"
          pos="absolute"
          right={24}
          bottom={16}
          aria-label={t('showLatest')}
          onClick={onShowLatest}>
          <IconArrowDown aria-hidden size={20} />
        </ActionIcon>
      )}
    </>
  );
}
