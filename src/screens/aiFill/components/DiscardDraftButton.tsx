import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useDiscardAiDraftMutation} from '../../../services/aiFillApi';

export function DiscardDraftButton({label}: {label: string}) {
  const {t} = useTranslation(['aiFill', 'common']);
  const [discardAiDraft] = useDiscardAiDraftMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="link" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('discardTitle')}
          message={t('discardMessage')}
          confirmLabel={t('common:discard')}
          onConfirm={() => discardAiDraft().unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
