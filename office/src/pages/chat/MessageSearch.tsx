import {Button, CloseButton, Group, Stack, Text, UnstyledButton} from '@mantine/core';
import {useLanguage} from '@seamlane/client';
import {buildExcerpt, useMessageText} from '@seamlane/client/chat';
import {formatTimestamp} from '@seamlane/contract';
import {chatRoutes, type Message} from '@seamlane/contract/chat';
import {IconSearch} from '@tabler/icons-react';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {callRoute} from '../../api/callRoute';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {SearchInput} from '../../components/SearchInput';
import classes from './chat.module.css';

interface SearchProps {
  threadId: string;
  onSelect: (seq: number) => void;
}

function SearchResult({
  message,
  term,
  onClick,
}: {
  message: Message;
  term: string;
  onClick: () => void;
}) {
  const sender = useMessageText().describeSender(message);
  const timestamp = formatTimestamp(message.createdAt, useLanguage());
  const {before, match, after} = buildExcerpt(message, term);
  return (
    <UnstyledButton className={classes.searchResult} onClick={onClick}>
      <Text size="xs" c="dimmed">{`${sender} · ${timestamp}`}</Text>
      <Text size="sm" lineClamp={2}>
        {before}
        <Text span inherit fw={700} c="primary">
          {match}
        </Text>
        {after}
      </Text>
    </UnstyledButton>
  );
}

function SearchResults({threadId, term, onSelect}: SearchProps & {term: string}) {
  const {t} = useTranslation(['chat', 'common']);
  const query = useInfiniteQuery({
    queryKey: ['messageSearch', threadId, term],
    queryFn: ({pageParam: cursor, signal}) =>
      callRoute(
        chatRoutes.searchOfficeMessages,
        {params: {threadId}, query: {search: term, cursor}},
        {signal},
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.items),
  });

  return (
    <QueryView query={query}>
      {messages => (
        <Stack gap={0} style={{overflowY: 'auto'}}>
          {messages.length === 0 && (
            <EmptyState icon={IconSearch} message={t('common:noMatches')} />
          )}
          {messages.map(message => (
            <SearchResult
              key={message.seq}
              message={message}
              term={term}
              onClick={() => onSelect(message.seq)}
            />
          ))}
          {query.hasNextPage && (
            <Button
              variant="subtle"
              flex="none"
              loading={query.isFetchingNextPage}
              onClick={() => query.fetchNextPage()}>
              {t('showOlderResults')}
            </Button>
          )}
        </Stack>
      )}
    </QueryView>
  );
}

export function MessageSearch({onClose, ...props}: SearchProps & {onClose: () => void}) {
  const {t} = useTranslation('chat');
  const [term, setTerm] = useState('');
  return (
    <>
      <Group p="sm" gap="xs">
        <SearchInput
          autoFocus
          flex={1}
          placeholder={t('searchChat')}
          value={term}
          onSearch={setTerm}
        />
        <CloseButton size="lg" aria-label={t('closeSearch')} onClick={onClose} />
      </Group>
      {term === '' ? (
        <EmptyState icon={IconSearch} message={t('searchHint')} />
      ) : (
        <SearchResults {...props} term={term} />
      )}
    </>
  );
}
