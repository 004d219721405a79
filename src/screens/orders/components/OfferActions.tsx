import {isApiFailure, useErrorText} from '@seamlane/client';
import {bindingTermsSchema, type ThreadDetail} from '@seamlane/contract/orders';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button, ButtonRow} from '../../../components/Button';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {ActionBar} from '../../../components/ScrollBody';
import {useIsOnline} from '../../../context/connectivityContext';
import {usePermission} from '../../../context/sessionContext';
import {useAcceptOfferMutation} from '../../../services/ordersApi';
import {AskSheet} from './AskSheet';
import {DeclineSheet} from './DeclineSheet';

export function OfferActions({thread}: {thread: ThreadDetail}) {
  const {threadId} = thread;
  const {t} = useTranslation('orders');
  const {describeFailure} = useErrorText();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'decline' | 'ask' | null>(null);
  const [acceptOffer, {isLoading: isAccepting, error}] = useAcceptOfferMutation();
  const isForbidden = isApiFailure(error) && error.code === 'forbidden';
  const canRespond = usePermission('offers.respond') && !isForbidden;
  const isDisabled = !isOnline || isAccepting;
  const closeSheet = () => setOpenSheet(null);

  if (!canRespond) {
    return (
      <ActionBar>
        <Banner tone="neutral" message={t('ownerResponds')} />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <OfflineNotice />
      {isOnline && error && <Banner tone="danger" message={describeFailure(error)} />}
      <ButtonRow>
        <Button
          variant="neutral"
          label={t('decline')}
          disabled={isDisabled}
          onPress={() => setOpenSheet('decline')}
        />
        <Button
          variant="secondary"
          icon="help-circle-outline"
          label={t('ask')}
          disabled={isDisabled}
          onPress={() => setOpenSheet('ask')}
        />
        <Button
          flex={1}
          label={t('accept')}
          disabled={isDisabled}
          isLoading={isAccepting}
          onPress={() =>
            acceptOffer({
              params: {threadId},
              body: {expectedTerms: bindingTermsSchema.parse(thread)},
            })
          }
        />
      </ButtonRow>
      {openSheet === 'decline' && <DeclineSheet threadId={threadId} onClose={closeSheet} />}
      {openSheet === 'ask' && <AskSheet threadId={threadId} onClose={closeSheet} />}
    </ActionBar>
  );
}
