import type {BusinessOutcome} from '@seamlane/contract/accounts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {NoticeCard} from '../../components/NoticeCard';
import {ActionBar, ScrollBody} from '../../components/ScrollBody';
import {useSession} from '../../context/sessionContext';
import {Screen} from '../layout/Screen';
import {BusinessOutcomeChoice} from './components/BusinessOutcomeChoice';
import {DeleteAccountSheet} from './components/DeleteAccountSheet';

export function DeleteAccountScreen() {
  const {t} = useTranslation(['settings', 'auth']);
  const isOwner = useSession().role === 'owner';
  const [outcome, setOutcome] = useState<BusinessOutcome>();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen title={t('deleteAccount')}>
      <ScrollBody>
        <NoticeCard
          icon="eraser"
          tone="danger"
          title={t('erasedTitle')}
          detail={t('erasedDetail')}
        />
        <NoticeCard
          icon="archive-outline"
          tone="neutral"
          title={t('keptTitle')}
          detail={t('keptDetail')}
        />
        {isOwner && <BusinessOutcomeChoice outcome={outcome} onChange={setOutcome} />}
      </ScrollBody>
      <ActionBar>
        <Button
          variant="danger"
          label={t('auth:continue')}
          disabled={isOwner && !outcome}
          onPress={() => setIsConfirming(true)}
        />
      </ActionBar>
      {isConfirming && (
        <DeleteAccountSheet businessOutcome={outcome} onClose={() => setIsConfirming(false)} />
      )}
    </Screen>
  );
}
