import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {CrashBoundary} from '../../src/components/CrashBoundary';
import {createScreenLoader} from '../../src/navigations/deferScreen';
import {createFakeServices} from '../support/fakeServices';
import {renderScreen} from '../support/renderScreen';

const SCREENS = {ItemScreen: ({styleNumber}) => <Text>{styleNumber}</Text>};
const IMPORT_ERROR = new Error('Failed to fetch dynamically imported module');

const querySkeleton = () => screen.queryByRole('progressbar', {name: 'Loading'});

async function renderDeferredScreen({deferScreen}) {
  const services = createFakeServices();
  const ItemScreen = deferScreen('ItemScreen');
  await renderScreen(
    () => (
      <CrashBoundary onReset={jest.fn()}>
        <ItemScreen styleNumber="HL-110" />
      </CrashBoundary>
    ),
    services,
  );
  return services;
}

test('a deferred screen shows a skeleton while its module loads', async () => {
  await renderDeferredScreen(createScreenLoader(() => new Promise(jest.fn())));

  expect(querySkeleton()).toBeOnTheScreen();
});

test('a deferred screen replaces its skeleton once its module has loaded', async () => {
  let resolveImport;
  await renderDeferredScreen(
    createScreenLoader(() => new Promise(resolve => (resolveImport = resolve))),
  );

  await act(async () => resolveImport(SCREENS));

  expect(screen.getByText('HL-110')).toBeOnTheScreen();
  expect(querySkeleton()).toBeNull();
});

test('a preloaded screen opens without another import', async () => {
  const importScreens = jest.fn().mockResolvedValueOnce(SCREENS).mockRejectedValue(IMPORT_ERROR);
  const loader = createScreenLoader(importScreens);
  loader.preloadScreens();

  await renderDeferredScreen(loader);

  expect(screen.getByText('HL-110')).toBeOnTheScreen();
});

describe('a failed import', () => {
  let services;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const importScreens = jest.fn().mockRejectedValueOnce(IMPORT_ERROR).mockResolvedValue(SCREENS);
    services = await renderDeferredScreen(createScreenLoader(importScreens));
    consoleError.mockRestore();
  });

  test('is reported', () => {
    expect(services.crashReporter.reportError).toHaveBeenCalledWith(IMPORT_ERROR);
  });

  test('is tried again after the error boundary resets', async () => {
    await fireEventAsync.press(screen.getByRole('button'));

    expect(await screen.findByText('HL-110')).toBeOnTheScreen();
  });
});
