import type {ImportSummary, StockImport} from '@seamlane/contract/stock-sheets';
import {useLanguage} from '@seamlane/client';
import type {Currency} from '@seamlane/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {UnsavedChangesGuard} from '../../components/form/UnsavedChangesGuard';
import {Screen} from '../layout/Screen';
import {ColumnsStep} from './components/ColumnsStep';
import {FileStep} from './components/FileStep';
import {ImportResult} from './components/ImportResult';
import {PreviewStep, type Preview} from './components/PreviewStep';

export function StockImportScreen() {
  const {t} = useTranslation('stockImport');
  const language = useLanguage();
  const [currency, setCurrency] = useState<Currency>(language === 'zh' ? 'CNY' : 'USD');
  const [stockImport, setStockImport] = useState<StockImport | null>(null);
  const [preview, setPreview] = useState<Preview | null>(null);
  const [result, setResult] = useState<ImportSummary | null>(null);

  function resetImport() {
    setStockImport(null);
    setPreview(null);
    setResult(null);
  }

  function renderStep() {
    if (!stockImport) {
      return <FileStep onUploaded={setStockImport} />;
    }
    if (result) {
      return <ImportResult summary={result} onImportAnother={resetImport} />;
    }
    if (preview) {
      return (
        <PreviewStep
          importId={stockImport.id}
          preview={preview}
          onBack={() => setPreview(null)}
          onApplied={setResult}
        />
      );
    }
    return (
      <ColumnsStep
        stockImport={stockImport}
        currency={currency}
        onChangeTables={tables => setStockImport({...stockImport, tables})}
        onChangeCurrency={setCurrency}
        onBack={resetImport}
        onPreviewed={setPreview}
      />
    );
  }

  return (
    <Screen title={t('title')} subtitle={stockImport?.fileName}>
      {renderStep()}
      <UnsavedChangesGuard hasChanges={stockImport !== null && result === null} />
    </Screen>
  );
}
