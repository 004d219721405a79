import {CURRENCIES, type Currency} from '@seamlane/contract';
import {
  findMappingError,
  type ImportTable,
  type StockImport,
} from '@seamlane/contract/stock-sheets';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {SelectSheet} from '../../../components/form/SelectField';
import {RowCard} from '../../../components/RowCard';
import {ScrollBody} from '../../../components/ScrollBody';
import {Text} from '../../../components/Text';
import {usePreviewStockImportMutation} from '../../../services/stockImportApi';
import {ImportProgress} from './ImportProgress';
import type {Preview} from './PreviewStep';
import {StepActions} from './StepActions';
import {TableCard} from './TableCard';

const CURRENCY_OPTIONS = CURRENCIES.map(value => ({value, label: value}));

interface ColumnsStepProps {
  stockImport: StockImport;
  currency: Currency;
  onChangeTables: (tables: ImportTable[]) => void;
  onChangeCurrency: (currency: Currency) => void;
  onBack: () => void;
  onPreviewed: (preview: Preview) => void;
}

export function ColumnsStep({
  stockImport: {id: importId, fileName, tables},
  currency,
  onChangeTables,
  onChangeCurrency,
  onBack,
  onPreviewed,
}: ColumnsStepProps) {
  const {t} = useTranslation(['stockImport', 'labels']);
  const [previewImport, {isLoading, error}] = usePreviewStockImportMutation();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const mappings = tables.map(({isIncluded, columns}) => ({
    isIncluded,
    roles: columns.map(column => column.role),
  }));
  const includedRoles = mappings
    .filter(mapping => mapping.isIncluded)
    .map(mapping => mapping.roles);

  async function requestPreview() {
    const request = previewImport({params: {importId}, body: {tables: mappings, currency}});
    const {data} = await request;
    if (data) {
      onPreviewed({...data, id: request.requestId});
    }
  }

  return (
    <>
      <ImportProgress currentStep="columns" />
      <ScrollBody>
        <Text variant="small" tone="muted">
          {t('columnsHint')}
        </Text>
        {tables.map((table, index) => (
          <TableCard
            key={index}
            table={table}
            title={table.sheetName || fileName}
            isOptional={tables.length > 1}
            onChange={changedTable =>
              onChangeTables(tables.map(other => (other === table ? changedTable : other)))
            }
          />
        ))}
        {includedRoles.length === 0 && <Banner tone="warning" message={t('noTableIncluded')} />}
        {includedRoles.flat().includes('price') && (
          <RowCard
            icon="cash-multiple"
            title={t('currencyTitle', {currency})}
            detail={t('currencyDetail')}
            onPress={() => setIsChoosingCurrency(true)}
          />
        )}
        <Text variant="small" tone="muted">
          {t('detailsNote')}
        </Text>
      </ScrollBody>
      <StepActions
        label={t('showPreview')}
        error={error}
        isLoading={isLoading}
        disabled={includedRoles.length === 0 || includedRoles.some(findMappingError)}
        onBack={onBack}
        onContinue={requestPreview}
      />
      {isChoosingCurrency && (
        <SelectSheet
          title={t('labels:columnRole.currency')}
          options={CURRENCY_OPTIONS}
          value={currency}
          onSelect={onChangeCurrency}
          onClose={() => setIsChoosingCurrency(false)}
        />
      )}
    </>
  );
}
