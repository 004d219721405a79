import {useLanguage} from '@seamlane/client';
import {buildExcerpt, useMessageText} from '@seamlane/client/chat';
import {formatTimestamp} from '@seamlane/contract';
import type {Message} from '@seamlane/contract/chat';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Column, Row} from '../../../components/Layout';
import {PagedList} from '../../../components/PagedList';
import {SearchBar} from '../../../components/SearchBar';
import {Text} from '../../../components/Text';
import {useSearchMessagesInfiniteQuery} from '../../../services/chatApi';
import {CARD_GAP, GUTTER} from '../../../utils/theme';

function SearchResult({
  message,
  term,
  onPress,
}: {
  message: Message;
  term: string;
  onPress: () => void;
}) {
  const language = useLanguage();
  const {describeSender} = useMessageText();
  const {before, match, after} = buildExcerpt(message, term);
  return (
    <Card onPress={onPress} style={styles.result}>
      <Row>
        <Column flex={1}>
          <Text variant="captionStrong" tone="neutral" numberOfLines={1}>
            {describeSender(message)}
          </Text>
        </Column>
        <Text variant="caption" tone="muted">
          {formatTimestamp(message.createdAt, language)}
        </Text>
      </Row>
      <Text numberOfLines={2}>
        {before}
        <Text variant="strong" tone="primary">
          {match}
        </Text>
        {after}
      </Text>
    </Card>
  );
}

interface MessageSearchProps {
  threadId: string;
  onSelect: (seq: number) => void;
  onClose: () => void;
}

export function MessageSearch({threadId, onSelect, onClose}: MessageSearchProps) {
  const {t} = useTranslation(['chat', 'common']);
  const [term, setTerm] = useState('');
  const query = useSearchMessagesInfiniteQuery({threadId, search: term}, {skip: term === ''});

  return (
    <Column flex={1} gap={0}>
      <Row gap={4} style={styles.bar}>
        <Column flex={1}>
          <SearchBar autoFocus placeholder={t('searchChat')} onSearch={setTerm} />
        </Column>
        <Button variant="link" label={t('common:cancel')} onPress={onClose} />
      </Row>
      {term === '' ? (
        <EmptyState icon="text-search" message={t('searchHint')} />
      ) : (
        <PagedList
          query={query}
          keyExtractor={message => String(message.seq)}
          renderItem={({item}) => (
            <SearchResult message={item} term={term} onPress={() => onSelect(item.seq)} />
          )}
          ListEmptyComponent={<EmptyState icon="magnify" message={t('common:noMatches')} />}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {paddingTop: CARD_GAP, paddingLeft: GUTTER, paddingRight: 6},
  result: {borderRadius: 12, padding: 12, gap: 4},
});
