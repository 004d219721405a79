import type {Proposal, ProposedField} from '@seamlane/contract/ai-fill';
import type {Profile} from '@seamlane/contract/profiles';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {PhotoStrip} from '../../../components/files/PhotoStrip';
import {Column, Row} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/themeContext';
import type {Decision} from '../useDecisions';
import {useProposalText} from '../useProposalText';
import {EvidenceList} from './EvidenceList';

/** A proposal for one of these fields adds to the current value. Any other replaces it. */
const ADDITIVE_FIELDS: ProposedField[] = ['categories', 'services', 'sites', 'photos'];

interface ProposalActionsProps {
  status: Decision['status'] | undefined;
  onAccept: () => void;
  onEdit?: () => void;
  onReject: () => void;
  onUndo: () => void;
}

function ProposalActions({status, onAccept, onEdit, onReject, onUndo}: ProposalActionsProps) {
  const {t} = useTranslation(['aiFill', 'common']);
  if (status) {
    const isAccepted = status === 'accepted';
    return (
      <Row>
        <Row flex={1}>
          <Pill
            tone={isAccepted ? 'success' : 'neutral'}
            icon={isAccepted ? 'check' : 'close'}
            label={t(status)}
          />
        </Row>
        {isAccepted && onEdit && (
          <Button variant="link" label={t('common:edit')} onPress={onEdit} />
        )}
        <Button variant="link" label={t('undo')} onPress={onUndo} />
      </Row>
    );
  }
  return (
    <Row>
      <Button isCompact flex={1} variant="neutral" label={t('reject')} onPress={onReject} />
      {onEdit && (
        <Button isCompact flex={1} variant="secondary" label={t('common:edit')} onPress={onEdit} />
      )}
      <Button isCompact flex={1} label={t('accept')} onPress={onAccept} />
    </Row>
  );
}

function ValueRow({label, children}: PropsWithChildren<{label: string}>) {
  return (
    <Row align="flex-start">
      <Text variant="small" tone="muted" style={styles.valueLabel}>
        {label}
      </Text>
      <Column flex={1}>{children}</Column>
    </Row>
  );
}

export function ProposalCard({
  proposal,
  profile,
  ...actionProps
}: ProposalActionsProps & {proposal: Proposal; profile: Profile}) {
  const {t} = useTranslation('aiFill');
  const {tones} = useTheme();
  const {title, current, proposed, warning} = useProposalText(proposal, profile);
  const {status} = actionProps;
  const isRejected = status === 'rejected';

  return (
    <View role="group" aria-label={title}>
      <Card style={status === 'accepted' && {borderColor: tones.success}}>
        <Text variant="label" tone="primary">
          {title}
        </Text>
        <Column gap={4}>
          <ValueRow label={t('currentValue')}>
            <Text tone="muted" numberOfLines={4}>
              {current || t('emptyValue')}
            </Text>
          </ValueRow>
          <ValueRow
            label={t(ADDITIVE_FIELDS.includes(proposal.field) ? 'addedValue' : 'proposedValue')}>
            {proposal.field === 'photos' ? (
              <PhotoStrip photos={[proposal.value]} size={120} />
            ) : (
              <Text
                variant="strong"
                tone={isRejected ? 'muted' : 'text'}
                style={isRejected && styles.rejected}>
                {proposed}
              </Text>
            )}
          </ValueRow>
        </Column>
        {proposal.field !== 'photos' && <EvidenceList proposal={proposal} />}
        {warning !== undefined && !isRejected && <Banner tone="warning" message={warning} />}
        <ProposalActions {...actionProps} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  valueLabel: {minWidth: 36, flexShrink: 0, lineHeight: 22},
  rejected: {textDecorationLine: 'line-through'},
});
