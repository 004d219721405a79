import {useErrorText} from '@seamlane/client';
import {checkCompletion, findLastDoneStep} from '@seamlane/contract/steps';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Icon, type IconName} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useIsOnline} from '../../../context/connectivityContext';
import {usePermission} from '../../../context/sessionContext';
import {useTheme} from '../../../context/themeContext';
import {useShowFailure} from '../../../hooks/useShowFailure';
import {useCompleteStepMutation} from '../../../services/stepsApi';
import type {StepSheetName, StepSheetProps} from './stepSheet';

interface FooterAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ActionFooter({actions, disabled}: {actions: FooterAction[]; disabled: boolean}) {
  const {colors} = useTheme();
  return (
    <Row gap={0} align="stretch" style={[styles.footer, {borderColor: colors.chip}]}>
      {actions.map(({icon, label, onPress}) => (
        <Touchable
          key={label}
          disabled={disabled}
          onPress={onPress}
          style={[styles.action, actions.length < 3 && styles.inlineAction]}>
          <Icon name={icon} size={18} tone="primary" />
          <Text variant="captionStrong" tone="primary" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

interface StepActionsProps extends Omit<StepSheetProps, 'onClose'> {
  onOpenSheet: (name: StepSheetName) => void;
}

export function StepActions({threadId, timeline, step, onOpenSheet}: StepActionsProps) {
  const {t} = useTranslation('steps');
  const {translateError} = useErrorText();
  const showFailure = useShowFailure();
  const isOffline = !useIsOnline();
  const canUpdate = usePermission('steps.update');
  const [completeStep, {isLoading}] = useCompleteStepMutation();
  const [isRefusalShown, setIsRefusalShown] = useState(false);
  const refusal = checkCompletion(timeline, step);

  function markDone() {
    setIsRefusalShown(refusal !== undefined);
    if (refusal) {
      return;
    }
    if (step.kind === 'sample' || step.kind === 'shipping') {
      onOpenSheet(step.kind);
    } else {
      completeStep({params: {threadId, stepKind: step.kind}})
        .unwrap()
        .catch(showFailure);
    }
  }

  const {done, delay, photos, undo} = {
    done: {icon: 'check-circle-outline', label: t('markDone'), onPress: markDone},
    delay: {
      icon: 'clock-alert-outline',
      label: t('reportDelay'),
      onPress: () => onOpenSheet('delay'),
    },
    photos: {
      icon: 'camera-plus-outline',
      label: t('addPhotos'),
      onPress: () => onOpenSheet('photos'),
    },
    undo: {icon: 'undo-variant', label: t('undo'), onPress: () => onOpenSheet('undo')},
  } satisfies Record<string, FooterAction>;

  if (!canUpdate) {
    return null;
  }
  if (step.status === 'done') {
    const isUndoable = findLastDoneStep(timeline) === step;
    return <ActionFooter actions={isUndoable ? [undo, photos] : [photos]} disabled={isOffline} />;
  }
  if (refusal) {
    return (
      <>
        {isRefusalShown && <Banner tone="danger" message={translateError(refusal)} />}
        <ActionFooter actions={[done, delay, photos]} disabled={isOffline} />
      </>
    );
  }
  const isApproval = step.kind === 'sample_approval';
  return (
    <>
      {isApproval && (
        <Text variant="caption" tone="muted">
          {t('approvalHint')}
        </Text>
      )}
      <Button
        isCompact
        {...done}
        variant={isApproval ? 'secondary' : 'primary'}
        isLoading={isLoading}
        disabled={isOffline}
      />
      <ActionFooter actions={[delay, photos]} disabled={isOffline} />
    </>
  );
}

const styles = StyleSheet.create({
  footer: {borderTopWidth: 1, marginHorizontal: -14, marginBottom: -14},
  action: {
    flex: 1,
    minHeight: 46,
    padding: 6,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  inlineAction: {flexDirection: 'row', gap: 6},
});
