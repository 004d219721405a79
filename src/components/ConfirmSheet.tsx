import {useErrorText} from '@seamlane/client';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';
import {Button} from './Button';
import {Row} from './Layout';
import {Sheet, type SheetProps} from './Sheet';
import {Text} from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  icon = 'alert-outline',
  tone = 'danger',
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const {t} = useTranslation();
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
        <Row gap={12}>
          <Button flex={1} variant="neutral" label={t('cancel')} onPress={sheetProps.onClose} />
          <Button
            flex={2}
            variant={tone === 'danger' ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isConfirming}
            onPress={confirmAction}
          />
        </Row>
      }>
      <Text>{message}</Text>
      {children}
      {errorText !== null && <Banner tone="danger" message={errorText} />}
    </Sheet>
  );
}

export function DiscardSheet({onDiscard, onClose}: {onDiscard: () => void; onClose: () => void}) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      title={t('discardTitle')}
      message={t('discardMessage')}
      confirmLabel={t('discard')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
