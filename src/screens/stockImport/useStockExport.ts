import {getCalendarDate} from '@seamlane/contract';
import {stockSheetRoutes, XLSX_MEDIA_TYPE} from '@seamlane/contract/stock-sheets';
import {useTranslation} from 'react-i18next';
import {useDownload} from '../../hooks/useDownload';

/** Downloads the stock workbook under a name that has today's date. */
export function useStockExport() {
  const {t} = useTranslation('labels');
  const {downloadRoute, isDownloading} = useDownload();

  function exportStock() {
    const name = `${t('stockSheet.title')}-${getCalendarDate(Date.now())}.xlsx`;
    void downloadRoute(stockSheetRoutes.exportStock, {}, {name, mediaType: XLSX_MEDIA_TYPE});
  }

  return {exportStock, isExporting: isDownloading};
}
