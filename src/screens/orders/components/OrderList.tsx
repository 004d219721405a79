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

/** Starts on Offered, or on Active when only that has orders. The first fetched counts decide. */
function useSection(counts: Record<ThreadSection, number> | undefined, fetchTime = 0) {
  const [mountTime] = useState(Date.now);
  const [section, setSection] = useState<ThreadSection>();
  const initialSection = counts?.offered === 0 && counts.active > 0 ? 'active' : 'offered';
  if (!section && fetchTime >= mountTime) {
    setSection(initialSection);
  }
  return [section ?? initialSection, setSection] as const;
}

export function OrderList() {
  const {t} = useTranslation(['orders', 'common']);
  const {role} = useSession();
  const [search, setSearch] = useState('');
  const {data: counts, fulfilledTimeStamp} = useCountThreadsQuery({query: {search}});
  const [section, setSection] = useSection(counts, fulfilledTimeStamp);
  const threadsQuery = useListThreadsInfiniteQuery({section, search}, LIST_QUERY_OPTIONS);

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
