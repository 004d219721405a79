import {
  MAX_THREAD_COUNT,
  THREAD_SECTIONS,
  type ThreadSection,
  type ThreadSummary,
} from '@seamlane/contract/orders';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipTabs} from '../../../components/Chip';
import {EmptyState} from '../../../components/EmptyState';
import {FILTERED_LIST_STYLE, ListFilters} from '../../../components/ListFilters';
import {PagedList} from '../../../components/PagedList';
import {SearchBar} from '../../../components/SearchBar';
import {useSession} from '../../../context/sessionContext';
import {LIST_QUERY_OPTIONS} from '../../../services/api';
import {useCountThreadsQuery, useListThreadsInfiniteQuery} from '../../../services/ordersApi';
import {OrdersSkeleton} from '../skeleton';
import {OrderCard} from './OrderCard';

const getThreadId = (thread: ThreadSummary) => thread.threadId;
const renderCard = ({item}: {item: ThreadSummary}) => <OrderCard thread={item} />;
const formatCount = (count = 0) => (count < MAX_THREAD_COUNT ? count : `${MAX_THREAD_COUNT - 1}+`);

export function OrderList() {
  const {t} = useTranslation(['orders', 'common']);
  const {role} = useSession();
  const [section, setSection] = useState<ThreadSection>('offered');
  const [search, setSearch] = useState('');
  const threadsQuery = useListThreadsInfiniteQuery({section, search}, LIST_QUERY_OPTIONS);
  const {data: counts} = useCountThreadsQuery({query: {search}});

  const suggestsActive = section === 'offered' && Boolean(counts?.active);
  const emptyState = search ? (
    <EmptyState icon="magnify" message={t('common:noMatches')} />
  ) : (
    <EmptyState
      icon="clipboard-text-outline"
      message={t(role === 'member' ? 'emptyForMember' : `empty.${section}`)}
      action={
        suggestsActive ? {label: t('seeActive'), onPress: () => setSection('active')} : undefined
      }
    />
  );

  return (
    <>
      <ListFilters>
        <SearchBar placeholder={t('searchOrders')} onSearch={setSearch} />
        <ChipTabs
          value={section}
          onChange={setSection}
          options={THREAD_SECTIONS.map(value => ({
            value,
            label: t(`section.${value}`),
            count: formatCount(counts?.[value]),
          }))}
        />
      </ListFilters>
      <PagedList
        key={`${section} ${search}`}
        query={threadsQuery}
        skeleton={<OrdersSkeleton />}
        keyExtractor={getThreadId}
        renderItem={renderCard}
        contentContainerStyle={FILTERED_LIST_STYLE}
        ListEmptyComponent={emptyState}
      />
    </>
  );
}
