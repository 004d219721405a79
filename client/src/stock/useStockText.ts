import {formatQuantity, formatTimestamp, type Unit} from '@seamlane/contract';
import {
  formatVariantName,
  groupVariantsByColour,
  type LedgerEntry,
  type StockListItem,
} from '@seamlane/contract/stock';
import {getLineQty, isHoldActive, type StockRequest} from '@seamlane/contract/stock-requests';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '../joinDetails';
import {useOrderFormat} from '../orders';
import {useLanguage} from '../useLanguage';

const MAX_LISTED_CHANGES = 4;
const NO_BREAK_SPACE = '\u00A0';

/** Returns each colour of a request with text such as `S: 120 · M: 80`. */
export function summarizeRequestLines({lines}: StockRequest) {
  return groupVariantsByColour(lines).map(({colour, variants}) => ({
    colour,
    quantities: joinDetails(
      ...variants.map(line =>
        compact([line.size && `${line.size}:`, formatQuantity(getLineQty(line))]).join(
          NO_BREAK_SPACE,
        ),
      ),
    ),
  }));
}

/** Returns the formatters of stock values. */
export function useStockText() {
  const {t} = useTranslation(['stock', 'labels']);
  const language = useLanguage();
  const {formatOrderQuantity, formatPrice} = useOrderFormat();
  const formatUnits = (quantity: number, unit: Unit) => formatOrderQuantity({quantity, unit});

  return {
    formatUnits,
    formatPrice: ({currency, priceBasis}: StockListItem, unitPrice: string) =>
      formatPrice({unitPrice, currency, priceBasis}),
    describeLedgerOrigin: (entry: LedgerEntry) =>
      joinDetails(
        entry.actorName ?? t(`labels:ledgerActor.${entry.actorKind}`),
        formatTimestamp(entry.createdAt, language),
      ),
    /** Returns one line for the entry's hold and one for each of its first changes. */
    listLedgerDetails: ({changes, holdQty, orderReference}: LedgerEntry, unit: Unit) => {
      const namedChanges = changes.filter(formatVariantName);
      const omittedCount = namedChanges.length - MAX_LISTED_CHANGES;
      return compact([
        holdQty !== null && joinDetails(formatUnits(holdQty, unit), orderReference),
        ...namedChanges
          .slice(0, MAX_LISTED_CHANGES)
          .map(
            change =>
              `${formatVariantName(change)}: ${formatQuantity(change.before)} → ${formatQuantity(change.after)}`,
          ),
        omittedCount > 0 && t('moreChanges', {changeCount: omittedCount}),
      ]);
    },
    describeAnswer: (request: StockRequest) => {
      const {answeredAt, answeredVia, holdUntil} = request;
      return joinDetails(
        isHoldActive(request) && t('heldUntil', {day: holdUntil}),
        answeredAt &&
          answeredVia &&
          t(`answeredVia.${answeredVia}`, {time: formatTimestamp(answeredAt, language)}),
      );
    },
  };
}
