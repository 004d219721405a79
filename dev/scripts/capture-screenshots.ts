/** Saves the README's pictures, taken from the built product with the sample data. */
import {mkdir} from 'node:fs/promises';
import {resolve} from 'node:path';
import {
  chromium,
  type Browser,
  type BrowserContextOptions,
  type Page,
  type Request,
} from '@playwright/test';
import {buildAppPath, PALETTES} from '@seamlane/contract';
import sharp from 'sharp';
import {serveWebBuilds} from '../../server/src/platform/http/webBuilds';
import {loadSampleData} from '../../test/support/sampleData';
import createTemplateDatabase from '../../test/support/templateDatabase';
import {startTestServer} from '../../test/support/testServer';
import {waitUntil} from '../../test/support/waitUntil';
import {STYLES} from '../sampleData/styles';
import {TEST_PASSWORD} from '../support/accounts';
import {CHROMIUM_LAUNCH_OPTIONS} from '../support/chromium';

const OUTPUT_DIRECTORY = 'docs/images';
const OWNER_EMAIL = 'owner@harbour.example';
const PHONE = {viewport: {width: 390, height: 844}, deviceScaleFactor: 1.5};
const DESKTOP = {viewport: {width: 1360, height: 850}, deviceScaleFactor: 1.5};
/** Playwright's own `networkidle` waits 500 ms, which can end before a list requests its pictures. */
const IDLE_DURATION_MS = 4000;
const PHONE_GAP = 32;
const PHONE_CORNER_RADIUS = 36;

interface Target extends BrowserContextOptions {
  email: string;
  path: string;
}

/** Returns a function that tells whether `page` has had no request in flight for `IDLE_DURATION_MS`. */
function watchNetwork(page: Page) {
  const pendingRequests = new Set<Request>();
  let lastResponseAt = Date.now();
  function endRequest(request: Request) {
    pendingRequests.delete(request);
    lastResponseAt = Date.now();
  }
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', endRequest).on('requestfailed', endRequest);
  return () => pendingRequests.size === 0 && Date.now() - lastResponseAt > IDLE_DURATION_MS;
}

/** Opens `path`, signs in through its form, and returns a PNG of the page. */
async function capturePage(browser: Browser, baseURL: string, {email, path, ...options}: Target) {
  const page = await browser.newPage({baseURL, ...options});
  const isNetworkIdle = watchNetwork(page);
  await page.goto(path);
  const passwordInput = page.locator('input[type=password]');
  await page.getByRole('textbox').first().fill(email);
  await passwordInput.fill(TEST_PASSWORD);
  await passwordInput.press('Enter');
  await passwordInput.waitFor({state: 'detached'});
  await page.getByRole('heading').first().waitFor();
  await waitUntil(isNetworkIdle, 60_000);
  const screenshot = await page.screenshot();
  await page.close();
  return screenshot;
}

async function roundCorners(screenshot: Buffer) {
  const {width, height} = await sharp(screenshot).metadata();
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${PHONE_CORNER_RADIUS}"/></svg>`;
  return sharp(screenshot)
    .composite([{input: Buffer.from(mask), blend: 'dest-in'}])
    .toBuffer();
}

async function joinPhoneScreenshots(screenshots: Buffer[]) {
  const background = PALETTES.light.chip;
  const phones = await Promise.all(screenshots.map(roundCorners));
  return sharp(phones, {join: {across: phones.length, shim: PHONE_GAP, background}})
    .flatten({background})
    .extend({top: PHONE_GAP, right: PHONE_GAP, bottom: PHONE_GAP, left: PHONE_GAP, background});
}

async function saveImage(name: string, image: sharp.Sharp) {
  const path = `${OUTPUT_DIRECTORY}/${name}`;
  const {size} = await image.png({palette: true, dither: 0.3}).toFile(path);
  console.log(`${path}: ${Math.round(size / 1000)} KB`);
}

async function saveScreenshots(browser: Browser, server) {
  const sample = await loadSampleData(server);
  const offer = await sample.findThread(STYLES.crewTee, OWNER_EMAIL);
  const order = await sample.findThread(STYLES.fleeceHoodie, OWNER_EMAIL);
  const phoneTargets: Target[] = [
    {email: OWNER_EMAIL, path: buildAppPath('Orders')},
    {email: OWNER_EMAIL, path: buildAppPath('OfferDetail', offer)},
    {email: OWNER_EMAIL, path: buildAppPath('OrderDetail', {...order, tab: 'chat'})},
    {
      email: 'owner@jinyi.example',
      path: buildAppPath('Stock'),
      locale: 'zh-CN',
      colorScheme: 'dark',
    },
  ];
  const phoneScreenshots = [];
  for (const target of phoneTargets) {
    phoneScreenshots.push(await capturePage(browser, server.url, {...PHONE, ...target}));
  }
  const officeScreenshot = await capturePage(browser, server.url, {
    ...DESKTOP,
    email: 'staff@seamlane.example',
    path: '/office/orders',
  });

  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await saveImage('app.png', await joinPhoneScreenshots(phoneScreenshots));
  await saveImage('office.png', sharp(officeScreenshot));
}

const webHandlers = [serveWebBuilds(resolve('dist'))];
const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
const dropTemplateDatabase = await createTemplateDatabase();
const server = await startTestServer({webHandlers});
try {
  await saveScreenshots(browser, server);
} finally {
  await browser.close();
  await server.stop();
  await dropTemplateDatabase();
}
