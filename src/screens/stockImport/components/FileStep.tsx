import {useErrorText} from '@seamlane/client';
import {BYTES_PER_MEGABYTE} from '@seamlane/contract';
import {checkFileSize} from '@seamlane/contract/files';
import {SHEET_LIMITS, type StockImport} from '@seamlane/contract/stock-sheets';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalFile} from '../../../../models/services';
import {Banner} from '../../../components/Banner';
import {UploadZone} from '../../../components/files/UploadZone';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {ProgressBar} from '../../../components/ProgressBar';
import {RowCard} from '../../../components/RowCard';
import {ScrollBody} from '../../../components/ScrollBody';
import {useIsOnline} from '../../../context/connectivityContext';
import {useServices} from '../../../context/servicesContext';
import {useAppDispatch} from '../../../hooks/useStore';
import {uploadStockSheet} from '../../../services/stockImportApi';
import {useStockExport} from '../useStockExport';
import {ImportProgress} from './ImportProgress';
import {LayoutExamples} from './LayoutExamples';

export function FileStep({onUploaded}: {onUploaded: (stockImport: StockImport) => void}) {
  const {t} = useTranslation(['stockImport', 'common']);
  const dispatch = useAppDispatch();
  const {pickers} = useServices();
  const {describeFailure} = useErrorText();
  const {exportStock, isExporting} = useStockExport();
  const isOnline = useIsOnline();
  const [upload, setUpload] = useState<{fileName: string; fraction: number} | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function uploadSheet(file: LocalFile) {
    const showFailure = (error: unknown) => setErrorText(`${file.name}: ${describeFailure(error)}`);
    const reportProgress = (fraction: number) => setUpload({fileName: file.name, fraction});
    const sizeFailure = checkFileSize(file.byteCount, SHEET_LIMITS.fileBytes);
    if (sizeFailure) {
      showFailure(sizeFailure);
      return;
    }
    reportProgress(0);
    const {data, error} = await dispatch(uploadStockSheet(file, reportProgress));
    setUpload(null);
    if (error) {
      showFailure(error);
    } else {
      onUploaded(data);
    }
  }

  async function pickSheet() {
    // No extension filter: Android providers label CSV files with several media types.
    const result = await pickers.pickDocuments(1).catch(() => null);
    if (result?.status !== 'picked') {
      setErrorText(t('common:pickFailed'));
    } else if (result.files[0]) {
      setErrorText(null);
      await uploadSheet(result.files[0]);
    }
  }

  const statusText = t(upload?.fraction === 1 ? 'readingFile' : 'common:uploading');
  const limitsText = t('fileLimits', {
    megabytes: SHEET_LIMITS.fileBytes / BYTES_PER_MEGABYTE,
    quantities: SHEET_LIMITS.quantities,
  });

  return (
    <>
      <ImportProgress currentStep="file" />
      <ScrollBody>
        <OfflineNotice />
        <UploadZone
          title={upload?.fileName ?? t('chooseFile')}
          hint={upload ? statusText : limitsText}
          hasSelection={upload !== null}
          disabled={upload !== null || !isOnline}
          onPress={pickSheet}
        />
        {upload && <ProgressBar fraction={upload.fraction} label={statusText} tone="success" />}
        {errorText !== null && <Banner tone="danger" message={errorText} />}
        <LayoutExamples />
        <RowCard
          icon="file-export-outline"
          title={t('exportTitle')}
          detail={t(isExporting ? 'exporting' : 'exportDetail')}
          onPress={isOnline && !isExporting ? exportStock : undefined}
        />
      </ScrollBody>
    </>
  );
}
