import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/ScrollBody';
import {useSession} from '../../context/sessionContext';
import {ApplicationBanner} from '../application/components/ApplicationBanner';
import {ApprovalNotice} from '../application/components/ApprovalNotice';
import {Screen} from '../layout/Screen';
import {TodoStrip} from '../todos/TodoStrip';
import {OrderList} from './components/OrderList';

export function OrdersScreen() {
  const {t} = useTranslation(['orders', 'common']);
  const isApproved = useSession().business?.status === 'approved';
  return (
    <Screen isTabRoot title={t('common:orders')}>
      {isApproved ? (
        <>
          <ApprovalNotice />
          <TodoStrip />
          <OrderList />
        </>
      ) : (
        <ScrollBody>
          <ApplicationBanner />
          <EmptyState icon="clipboard-text-clock-outline" message={t('emptyUntilApproved')} />
        </ScrollBody>
      )}
    </Screen>
  );
}
