import {useErrorText} from '@seamlane/client';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button, ButtonRow} from '../../../components/Button';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {ActionBar} from '../../../components/ScrollBody';
import {useIsOnline} from '../../../context/connectivityContext';

interface StepActionsProps extends PropsWithChildren {
  label: string;
  /** The failure of the step's last request. */
  error: unknown;
  isLoading: boolean;
  disabled: boolean;
  onBack: () => void;
  onContinue: () => void;
}

export function StepActions({
  label,
  error,
  isLoading,
  disabled,
  onBack,
  onContinue,
  children,
}: StepActionsProps) {
  const {t} = useTranslation();
  const {describeFailure} = useErrorText();
  const isOnline = useIsOnline();
  return (
    <ActionBar>
      <OfflineNotice />
      {error !== undefined && isOnline && <Banner tone="danger" message={describeFailure(error)} />}
      {children}
      <ButtonRow>
        <Button
          flex={1}
          variant="neutral"
          label={t('back')}
          disabled={isLoading}
          onPress={onBack}
        />
        <Button
          flex={2}
          label={label}
          isLoading={isLoading}
          disabled={disabled || !isOnline}
          onPress={onContinue}
        />
      </ButtonRow>
    </ActionBar>
  );
}
