import {useErrorText} from '@seamlane/client';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';
import {Sheet, type SheetProps} from './Sheet';
import {SheetActions} from './SheetActions';
import {Text} from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  /** `onConfirm` changes only local state, so it stays enabled offline. */
  worksOffline?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  worksOffline,
  icon = 'alert-outline',
  tone = 'danger',
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const {describeFailure} = useErrorText();
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function confirmAction() {
    setIsConfirming(true);
    try {
      await onConfirm();
      sheetProps.onClose();
    } catch (error) {
      setErrorText(describeFailure(error));
      setIsConfirming(false);
    }
  }

  return (
    <Sheet
      {...sheetProps}
      icon={icon}
      tone={tone}
      footer={
        <SheetActions
          label={confirmLabel}
          isDestructive={tone === 'danger'}
          isLoading={isConfirming}
          worksOffline={worksOffline}
          onPress={confirmAction}
          onCancel={sheetProps.onClose}>
          {errorText !== null && <Banner tone="danger" message={errorText} />}
        </SheetActions>
      }>
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}

export function DiscardSheet({onDiscard, onClose}: {onDiscard: () => void; onClose: () => void}) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      worksOffline
      title={t('discardTitle')}
      message={t('discardMessage')}
      confirmLabel={t('discard')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
