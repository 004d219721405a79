import {REQUEST_SECTION_FILTERS, type RequestSection} from '@seamlane/client/stock';
import type {StockRequest} from '@seamlane/contract/stock-requests';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipTabs} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {FILTERED_LIST_STYLE, ListFilters} from '../../components/ListFilters';
import {OfflineNotice} from '../../components/OfflineNotice';
import {PagedList} from '../../components/PagedList';
import {LIST_QUERY_OPTIONS} from '../../services/api';
import {useGetStockSummaryQuery, useListStockRequestsInfiniteQuery} from '../../services/stockApi';
import {Screen} from '../layout/Screen';
import {RequestCard} from './components/RequestCard';
import {RequestControls} from './components/RequestControls';
import {RequestSheet, type RequestSheetKind} from './components/RequestSheet';

export function StockRequestsScreen() {
  const {t} = useTranslation(['stockRequests', 'stock']);
  const [section, setSection] = useState<RequestSection>('open');
  // The screen owns the sheet, so that it stays open when a live update removes its card.
  const [sheet, setSheet] = useState<{kind: RequestSheetKind; request: StockRequest} | null>(null);
  const requestsQuery = useListStockRequestsInfiniteQuery(
    REQUEST_SECTION_FILTERS[section],
    LIST_QUERY_OPTIONS,
  );
  const openRequestCount = useGetStockSummaryQuery().data?.openRequestCount;

  return (
    <Screen title={t('stock:requests')}>
      <ListFilters>
        <ChipTabs<RequestSection>
          value={section}
          onChange={setSection}
          options={[
            {value: 'open', label: t('section.open'), count: openRequestCount},
            {value: 'held', label: t('section.held')},
            {value: 'answered', label: t('section.answered')},
          ]}
        />
        {section === 'open' && <OfflineNotice />}
      </ListFilters>
      <PagedList
        key={section}
        query={requestsQuery}
        keyExtractor={request => request.id}
        contentContainerStyle={FILTERED_LIST_STYLE}
        ListEmptyComponent={<EmptyState icon="inbox-outline" message={t(`empty.${section}`)} />}
        renderItem={({item: request}) => (
          <RequestCard request={request}>
            <RequestControls
              key={request.id}
              request={request}
              onOpenSheet={kind => setSheet({kind, request})}
            />
          </RequestCard>
        )}
      />
      {sheet && <RequestSheet {...sheet} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
