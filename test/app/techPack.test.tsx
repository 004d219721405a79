import {randomUUID} from 'node:crypto';
import {downloadFile} from '@dr.pogodin/react-native-fs';
import {techPackRoutes} from '@seamlane/contract/tech-packs';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import Share from 'react-native-share';
import {TechPackPanel} from '../../src/screens/techPack/TechPackPanel';
import {share} from '../../src/services/phone/share.service';
import {useTechPackPrefetch} from '../../src/sync/useTechPackPrefetch';
import {createFakeServices} from '../support/fakeServices';
import {renderScreen} from '../support/renderScreen';
import {buildMeasurements, buildTechPackContent} from '../support/techPacks';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  mkdir: jest.fn(),
  downloadFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));

const threadId = randomUUID();
const ORIGINAL = {
  id: randomUUID(),
  kind: 'document',
  name: 'logo.ai',
  mediaType: 'application/postscript',
  byteCount: 2048,
  hasPreview: false,
  width: null,
  height: null,
};
const LABEL = {
  ...ORIGINAL,
  id: randomUUID(),
  name: 'label.png',
  hasPreview: true,
  width: 200,
  height: 100,
};

function buildResponse(version, chestMediumCm) {
  const artwork = [
    {fileId: ORIGINAL.id, file: ORIGINAL, source: 'original'},
    {fileId: LABEL.id, file: LABEL, source: 'woven_label'},
  ];
  return {
    techPack: {
      reference: 'SL-1001',
      version,
      note: '',
      publishedAt: '2027-01-05T08:00:00Z',
      content: buildTechPackContent({artwork, measurements: buildMeasurements(chestMediumCm)}),
      acknowledgement: null,
      needsAcknowledgement: true,
      baseline: null,
    },
  };
}

function servePack({apiClient}, version, chestMediumCm) {
  apiClient.respondWith(techPackRoutes.getTechPack, buildResponse(version, chestMediumCm));
  apiClient.respondWith(techPackRoutes.listActiveTechPacks, {items: [{threadId, version}]});
}

const Panel = () => <TechPackPanel threadId={threadId} />;

function Prefetcher() {
  useTechPackPrefetch();
  return null;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

async function reopenPanelOffline() {
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await screen.unmountAsync();
  services.apiClient.failWith(techPackRoutes.getTechPack, 'server_unreachable');
  await renderScreen(Panel, services);
}

let services;

beforeEach(() => {
  jest.clearAllMocks();
  downloadFile.mockReturnValue({promise: Promise.resolve({statusCode: 200})});
  services = createFakeServices({share});
  servePack(services, 1, 54.61);
});

test('on a phone, Download PDF saves the file and opens the share sheet', async () => {
  const expectedPath = '/caches/downloads/SL-1001-tech-pack-v1.pdf';
  await renderScreen(Panel, services);

  await pressButton('Download PDF');

  expect(downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({
      fromUrl: `https://seamlane.example/api/threads/${threadId}/tech-pack/pdf?language=en&unit=cm`,
      toFile: expectedPath,
      headers: {Authorization: 'Bearer test-token'},
    }),
  );
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({url: `file://${expectedPath}`, type: 'application/pdf'}),
  );
});

test('a failed download shows a message instead of the share sheet', async () => {
  downloadFile.mockReturnValue({promise: Promise.resolve({statusCode: 500})});
  await renderScreen(Panel, services);

  await pressButton('Download PDF');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(Share.open).not.toHaveBeenCalled();
});

test('an original without a preview opens in the share sheet', async () => {
  await renderScreen(Panel, services);

  await pressButton(/logo\.ai/);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({url: 'file:///caches/downloads/logo.ai'}),
  );
});

test('the unit switch shows inches as fractions', async () => {
  await renderScreen(Panel, services);

  await userEvent.press(await screen.findByRole('radio', {name: 'inch'}));

  expect(screen.getByLabelText('Chest, M: 21 1/2')).toBeOnTheScreen();
});

test('a slow response shows the skeleton', async () => {
  services.apiClient.delayResponses(techPackRoutes.getTechPack);

  await renderScreen(Panel, services);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('acknowledging an outdated version loads the newer one', async () => {
  await renderScreen(Panel, services);
  await screen.findByText('Version 1');
  services.apiClient.failWith(techPackRoutes.acknowledgeTechPack, 'tech_pack_outdated');
  servePack(services, 2, 55);

  await pressButton('Acknowledge version 1');

  expect(await screen.findByRole('button', {name: 'Acknowledge version 2'})).toBeOnTheScreen();
});

test("an active order's pack opens offline without having been opened", async () => {
  await renderScreen(Prefetcher, services);
  await waitFor(() => expect(services.prefetchImages).toHaveBeenCalled());

  await reopenPanelOffline();

  expect(await screen.findByLabelText('Chest, M: 54.61')).toBeOnTheScreen();
});

test('a newly published version replaces the cached one', async () => {
  await renderScreen(Prefetcher, services);
  await waitFor(() => expect(services.prefetchImages).toHaveBeenCalledTimes(1));
  servePack(services, 2, 55);

  await act(async () =>
    services.socket.emitEvent('techPack.updated', {threadId, orderId: randomUUID()}),
  );
  await waitFor(() => expect(services.prefetchImages).toHaveBeenCalledTimes(2));
  await reopenPanelOffline();

  expect(await screen.findByLabelText('Chest, M: 55')).toBeOnTheScreen();
});

test("an active order's images are cached in both sizes", async () => {
  const fileUrl = `https://seamlane.example/api/files/${LABEL.id}`;

  await renderScreen(Prefetcher, services);

  await waitFor(() =>
    expect(services.prefetchImages).toHaveBeenCalledWith(
      [`${fileUrl}/thumbnail`, `${fileUrl}/preview`],
      {Authorization: 'Bearer test-token'},
    ),
  );
});
