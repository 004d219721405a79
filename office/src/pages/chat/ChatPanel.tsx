import {ActionIcon, Alert, Card, Group, Stack} from '@mantine/core';
import {quoteRoutes} from '@seamlane/contract/quotes';
import {IconLock, IconSearch} from '@tabler/icons-react';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentStaff, useRouteQuery} from '../../api/hooks';
import classes from './chat.module.css';
import {Composer} from './Composer';
import {LatestMessages, MatchedMessages} from './MessageHistory';
import {MessageSearch} from './MessageSearch';

type ChatView = {name: 'latest'} | {name: 'search'} | {name: 'match'; seq: number};

function ThreadChat({threadId}: {threadId: string}) {
  const {t} = useTranslation('chat');
  const {data: pricing} = useRouteQuery(quoteRoutes.getOfficePricing, {params: {threadId}});
  const staff = useCurrentStaff();
  const [view, setView] = useState<ChatView>({name: 'latest'});
  const latestList = useRef<HTMLDivElement>(null);

  function showLatest() {
    setView({name: 'latest'});
    // The list is laid out in reverse, so offset 0 is its end.
    latestList.current?.scrollTo({top: 0});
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

  const listProps = {threadId, pricing, onShowLatest: showLatest};
  const searchButton = (
    <ActionIcon
      variant="subtle"
      color="neutral"
      size="lg"
      aria-label={t('searchChat')}
      onClick={() => setView({name: 'search'})}>
      <IconSearch aria-hidden size={18} />
    </ActionIcon>
  );
  return (
    <>
      <div className={classes.history}>
        {view.name === 'match' ? (
          <MatchedMessages {...listProps} seq={view.seq} />
        ) : (
          <LatestMessages {...listProps} ref={latestList} />
        )}
      </div>
      <Stack p="sm" gap="xs">
        {pricing?.isWritable === false && (
          <Group>
            <Alert flex={1} p="xs" role="status" color="neutral" icon={<IconLock aria-hidden />}>
              {t('readOnly')}
            </Alert>
            {searchButton}
          </Group>
        )}
        {pricing?.isWritable && staff && (
          <Composer
            userId={staff.id}
            threadId={threadId}
            pricing={pricing}
            searchButton={searchButton}
            onSent={showLatest}
          />
        )}
      </Stack>
    </>
  );
}

/** A thread's chat, in a card of its own. Mount it only while it is visible: it marks messages as read. */
export function ChatPanel({threadId}: {threadId: string}) {
  return (
    <Card padding={0} className={classes.panel}>
      <ThreadChat key={threadId} threadId={threadId} />
    </Card>
  );
}
