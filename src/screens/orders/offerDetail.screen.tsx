import {isOfferLive} from '@seamlane/contract';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {QueryView} from '../../components/QueryView';
import {ActionBar, ScrollBody} from '../../components/ScrollBody';
import {SectionTitle} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {QuantityCard} from '../../components/variants/QuantityCard';
import {useGetThreadQuery} from '../../services/ordersApi';
import {Screen} from '../layout/Screen';
import {OfferActions} from './components/OfferActions';
import {OfferExchange} from './components/OfferExchange';
import {OfferStatus} from './components/OfferStatus';
import {OrderTermsCard} from './components/OrderTermsCard';
import {ThreadLinks} from './components/ThreadLinks';
import {OrdersSkeleton} from './skeleton';
import {useThreadNavigation} from './useThreadNavigation';

/** An offer with its brief and responses. It remains the order's details page after acceptance. */
export function OfferDetailScreen({route}: ScreenProps<'OfferDetail'>) {
  const {threadId} = route.params;
  const {t} = useTranslation('orders');
  const {openTab} = useThreadNavigation(threadId);
  const query = useGetThreadQuery({params: {threadId}});
  const isAccepted = query.currentData?.offerState === 'accepted';

  return (
    <Screen
      title={t(isAccepted ? 'orderDetails' : 'offer')}
      subtitle={query.currentData?.reference}>
      <QueryView query={query} skeleton={<OrdersSkeleton />}>
        {thread => (
          <>
            <OfferStatus thread={thread} />
            <ScrollBody>
              <OrderTermsCard thread={thread} />
              {thread.exchange.length > 0 && <OfferExchange entries={thread.exchange} />}
              {thread.brief !== '' && (
                <>
                  <SectionTitle title={t('brief')} />
                  <Card>
                    <Text selectable>{thread.brief}</Text>
                  </Card>
                </>
              )}
              <ThreadLinks thread={thread} />
              {thread.breakdown.length > 0 && (
                <>
                  <SectionTitle title={t('breakdown')} />
                  <QuantityCard variants={thread.breakdown} />
                </>
              )}
            </ScrollBody>
            {isOfferLive(thread.offerState) && <OfferActions thread={thread} />}
            {isAccepted && (
              <ActionBar>
                <Button label={t('openOrder')} onPress={() => openTab('chat')} />
              </ActionBar>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
