import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../context/connectivityContext';
import {Button, ButtonRow} from './Button';
import {OfflineNotice} from './OfflineNotice';

interface SheetActionsProps extends PropsWithChildren {
  label: string;
  isDestructive: boolean;
  isLoading: boolean;
  disabled?: boolean;
  worksOffline?: boolean;
  onPress: () => void;
  onCancel: () => void;
}

/** A sheet's Cancel and action buttons. `children` is the error of the last attempt. */
export function SheetActions({
  isDestructive,
  disabled,
  worksOffline,
  onCancel,
  children,
  ...buttonProps
}: SheetActionsProps) {
  const {t} = useTranslation();
  const needsConnection = !useIsOnline() && !worksOffline;
  return (
    <>
      {needsConnection ? <OfflineNotice /> : children}
      <ButtonRow>
        <Button flex={1} variant="neutral" label={t('cancel')} onPress={onCancel} />
        <Button
          {...buttonProps}
          flex={2}
          variant={isDestructive ? 'danger' : 'primary'}
          disabled={needsConnection || disabled}
        />
      </ButtonRow>
    </>
  );
}
