import {joinDetails, useErrorText} from '@seamlane/client';
import {formatMoney, formatQuantity} from '@seamlane/contract';
import {formatVariantName} from '@seamlane/contract/stock';
import type {ImportEntry} from '@seamlane/contract/stock-sheets';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {OUTCOME_STYLES} from './outcomeStyles';

interface EntryCardProps {
  entry: ImportEntry;
  overwriteConflicts: boolean;
}

/** The quantity after the import, above the one that it replaces or overrules. */
function ResultingQuantity({
  entry: {outcome, qty, currentQty},
  overwriteConflicts,
}: EntryCardProps) {
  const {t} = useTranslation('stockImport');
  const keepsCurrentQty = outcome === 'conflict' && !overwriteConflicts;
  const resultingQty = keepsCurrentQty ? currentQty : qty;
  return (
    <Column gap={0} align="flex-end">
      <Text variant="heading" tone={OUTCOME_STYLES[outcome].tone}>
        {resultingQty ? formatQuantity(resultingQty) : t('outOfStock')}
      </Text>
      {currentQty !== null && currentQty !== qty && (
        <Text variant="caption" tone="muted">
          {keepsCurrentQty ? t('fileQty', {qty}) : t('previousQty', {qty: currentQty})}
        </Text>
      )}
    </Column>
  );
}

export function EntryCard({entry, overwriteConflicts}: EntryCardProps) {
  const {t} = useTranslation('stockImport');
  const {translateError} = useErrorText();
  const {outcome, fault, price, currency} = entry;
  const rowLabel = t('row', {number: entry.rowNumber});
  const title = joinDetails(entry.style, formatVariantName(entry));
  const detail = joinDetails(
    entry.sheetName,
    !fault && rowLabel,
    outcome === 'new' && price && formatMoney(price, currency),
    entry.name,
  );

  return (
    <Card style={styles.card}>
      <Row gap={12}>
        <Column flex={1} gap={2}>
          <Text variant="strong">{title}</Text>
          {detail !== '' && (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {detail}
            </Text>
          )}
        </Column>
        {fault ? (
          <Pill label={rowLabel} tone="danger" />
        ) : (
          <ResultingQuantity entry={entry} overwriteConflicts={overwriteConflicts} />
        )}
      </Row>
      {fault && (
        <Text variant="small" tone="danger">
          {translateError(fault)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {borderRadius: 12, padding: 12, gap: 6}});
