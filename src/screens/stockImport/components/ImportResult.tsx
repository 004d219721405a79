import {formatQuantity} from '@seamlane/contract';
import type {ImportOutcome, ImportSummary} from '@seamlane/contract/stock-sheets';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {IconTile} from '../../../components/Icon';
import {Column} from '../../../components/Layout';
import {RowCard} from '../../../components/RowCard';
import {ActionBar, ScrollBody} from '../../../components/ScrollBody';
import {Text} from '../../../components/Text';
import {useOpenScreen} from '../../../hooks/useOpenScreen';
import {OUTCOME_STYLES} from './outcomeStyles';

const RESULT_ORDER: ImportOutcome[] = ['new', 'changed', 'unchanged', 'conflict', 'faulty'];

export function ImportResult({
  summary: {counts},
  onImportAnother,
}: {
  summary: ImportSummary;
  onImportAnother: () => void;
}) {
  const {t} = useTranslation('stockImport');
  const openScreen = useOpenScreen();
  return (
    <>
      <ScrollBody>
        <Column role="status" align="center" style={styles.heading}>
          <IconTile name="check-bold" tone="success" size={80} isRound />
          <Text role="heading" aria-level={2} variant="hero" align="center">
            {t('resultTitle')}
          </Text>
        </Column>
        {RESULT_ORDER.filter(outcome => counts[outcome] > 0).map(outcome => (
          <RowCard
            key={outcome}
            {...OUTCOME_STYLES[outcome]}
            title={t(`result.${outcome}`)}
            trailing={<Text variant="heading">{formatQuantity(counts[outcome])}</Text>}
          />
        ))}
      </ScrollBody>
      <ActionBar>
        <Button label={t('viewStock')} onPress={() => openScreen('Stock')} />
        <Button variant="link" label={t('importAnother')} onPress={onImportAnother} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({heading: {paddingVertical: 24}});
