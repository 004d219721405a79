import {randomUUID} from 'node:crypto';
import {SHEET_LIMITS, stockSheetRoutes} from '@seamlane/contract/stock-sheets';
import {act, fireEvent, fireEventAsync, screen} from '@testing-library/react-native';
import {StockImportScreen} from '../../src/screens/stockImport/stockImport.screen';
import {createFakeServices} from '../support/fakeServices';
import {renderScreen} from '../support/renderScreen';

const IMPORT_ID = randomUUID();
const SUMMARY = {counts: {new: 2, changed: 0, unchanged: 0, conflict: 0, faulty: 0}};

async function renderImport({byteCount = 100} = {}) {
  const services = createFakeServices();
  const {apiClient, pickers} = services;
  pickers.pickDocuments.mockResolvedValue({
    status: 'picked',
    files: [{uri: 'file:///stock.csv', name: 'stock.csv', byteCount}],
  });
  apiClient.respondWith(stockSheetRoutes.createStockImport, {
    id: IMPORT_ID,
    fileName: 'stock.csv',
    tables: [
      {
        sheetName: '',
        isHidden: false,
        firstRowNumber: 2,
        lastRowNumber: 3,
        isIncluded: true,
        columns: [
          {header: 'Style', samples: ['K1'], role: 'style'},
          {header: 'Qty', samples: ['5'], role: 'quantity'},
        ],
      },
    ],
  });
  apiClient.respondWith(stockSheetRoutes.previewStockImport, SUMMARY);
  apiClient.respondWith(stockSheetRoutes.listStockImportEntries, {items: [], nextCursor: null});
  apiClient.respondWith(stockSheetRoutes.applyStockImport, SUMMARY);
  await renderScreen(StockImportScreen, services);
  return services;
}

async function pressText(text) {
  await fireEventAsync.press(await screen.findByText(text));
}

async function renderPreview() {
  const services = await renderImport();
  await pressText('Choose a spreadsheet');
  await pressText('Show preview');
  return services;
}

test('a file past the size limit is refused without an upload', async () => {
  const {apiClient} = await renderImport({byteCount: SHEET_LIMITS.fileBytes + 1});

  await pressText('Choose a spreadsheet');

  expect(screen.getByText('stock.csv: This file is larger than 20 MB.')).toBeOnTheScreen();
  expect(apiClient.listInputs(stockSheetRoutes.createStockImport)).toEqual([]);
});

test('a refused file shows how to fix it', async () => {
  const {apiClient} = await renderImport();
  apiClient.failWith(stockSheetRoutes.createStockImport, 'sheet_format_legacy');

  await pressText('Choose a spreadsheet');

  expect(await screen.findByText(/save it as \.xlsx/)).toBeOnTheScreen();
});

test('a slow import shows the progress that the server reports', async () => {
  const {apiClient, socket} = await renderPreview();
  apiClient.delayResponses(stockSheetRoutes.applyStockImport);
  fireEvent.press(screen.getByText('Import 2 changes'));
  await screen.findByText('Importing');

  act(() => socket.emitEvent('stockImport.progressed', {importId: IMPORT_ID, fraction: 0.4}));

  expect(screen.getByRole('progressbar', {name: 'Importing'})).toHaveAccessibilityValue({now: 40});
});

test('a failed import keeps its preview and can be sent again', async () => {
  const {apiClient} = await renderPreview();
  apiClient.failWith(stockSheetRoutes.applyStockImport, 'internal_error');
  await pressText('Import 2 changes');
  apiClient.respondWith(stockSheetRoutes.applyStockImport, SUMMARY);

  await pressText('Import 2 changes');

  expect(await screen.findByText('Stock imported')).toBeOnTheScreen();
});

test('importing is disabled while offline', async () => {
  const services = await renderPreview();

  act(() => services.setHasNetwork(false));

  expect(await screen.findByRole('button', {name: 'Import 2 changes'})).toBeDisabled();
});
