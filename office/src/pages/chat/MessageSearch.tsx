import {Button, CloseButton, Group, Stack, Text, TextInput, UnstyledButton} from '@mantine/core';
import {useDebouncedState} from '@mantine/hooks';
import {useLanguage} from '@seamlane/client';
import {buildExcerpt, useMessageText} from '@seamlane/client/chat';
import {formatTimestamp} from '@seamlane/contract';
import {chatRoutes, type Message} from '@seamlane/contract/chat';
import {IconSearch} from '@tabler/icons-react';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {callRoute} from '../../api/callRoute';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import classes from './chat.module.css';

const DEBOUNCE_MS = 250;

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
  const [term, setTerm] = useDebouncedState('', DEBOUNCE_MS);
  return (
    <>
      <Group p="sm" gap="xs">
        <TextInput
          autoFocus
          type="search"
          flex={1}
          maxLength={100}
          aria-label={t('searchChat')}
          placeholder={t('searchChat')}
          leftSection={<IconSearch aria-hidden size={16} />}
          onChange={event => setTerm(event.target.value.trim())}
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
