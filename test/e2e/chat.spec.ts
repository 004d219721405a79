import {truncate, writeFile} from 'node:fs/promises';
import {MAX_FILE_BYTES} from '@seamlane/contract/files';
import {range} from 'es-toolkit';
import {expect, test} from '../support/browserFixtures';
import {
  createChat,
  insertMessageHistory,
  listUserMessages,
  markAllRead,
  sendMessage,
} from '../support/chat';
import {createImage} from '../support/uploads';

const getComposer = page => page.getByRole('textbox', {name: 'Message', exact: true});
const getMessage = (page, text) =>
  page.getByRole('article').filter({has: page.getByText(text, {exact: true})});

async function openChat(server, openApp) {
  const chat = await createChat(server);
  await sendMessage(chat.staff, chat.threadId, 'Welcome');
  const page = await openApp(chat.owner, `/orders/${chat.threadId}/chat`);
  await expect(getMessage(page, 'Welcome')).toBeVisible();
  return {...chat, page};
}

async function sendText(page, text) {
  await getComposer(page).fill(text);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
}

async function attachFiles(page, sourceName, files) {
  await page.getByRole('button', {name: 'Attach photos or files'}).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: sourceName}).click();
  await (await chooser).setFiles(files);
}

async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(page.getByRole('img', {name: 'Offline'})).toBeVisible();
}

/** The list recycles its rows, so their DOM order is not their order on screen. */
function listTextsFromTop(locator) {
  return locator.evaluateAll(elements =>
    elements
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map(element => element.textContent),
  );
}

test('check 11: a text sent offline shows as sending, then is delivered once', async ({
  server,
  openApp,
}) => {
  const {page, staff, threadId} = await openChat(server, openApp);
  await goOffline(page);

  await sendText(page, 'Fabric arrives Friday');
  await expect(getMessage(page, 'Fabric arrives Friday')).toContainText('Sending');
  await page.context().setOffline(false);

  await expect(getMessage(page, 'Fabric arrives Friday')).toContainText('Sent');
  expect(await listUserMessages(staff, threadId)).toMatchObject([
    {body: 'Welcome'},
    {body: 'Fabric arrives Friday'},
  ]);
});

test('five messages missed while away all arrive, in order', async ({server, openApp}) => {
  const {page, staff, threadId} = await openChat(server, openApp);
  const bodies = range(1, 6).map(number => `Missed ${number}`);
  await goOffline(page);

  for (const body of bodies) {
    await sendMessage(staff, threadId, body);
  }
  await page.context().setOffline(false);

  await expect.poll(() => listTextsFromTop(page.getByText(/^Missed \d$/))).toEqual(bodies);
});

test('queued photos survive a restart without the server', async ({server, openApp}) => {
  const {page, staff, threadId} = await openChat(server, openApp);
  const buffer = await createImage().jpeg().toBuffer();
  await page.route('**/api/**', route => route.abort());
  await attachFiles(
    page,
    'Choose photos',
    ['front.jpg', 'back.jpg'].map(name => ({name, mimeType: 'image/jpeg', buffer})),
  );
  await expect(page.getByRole('button', {name: 'Remove back.jpg'})).toBeVisible();
  await sendText(page, 'First sample');
  await page.waitForFunction(() =>
    localStorage.getItem('persist:outbox')?.includes('First sample'),
  );

  await page.reload();
  await expect(getMessage(page, 'First sample')).toContainText('Sending');
  await page.unrouteAll();

  await expect(page.getByRole('button', {name: 'View photo 2'})).toBeVisible();
  expect((await listUserMessages(staff, threadId)).slice(1)).toMatchObject([
    {kind: 'photo', payload: {files: [{name: 'front.jpg'}, {name: 'back.jpg'}]}},
  ]);
});

test('a file over the limit is refused before upload, and the text is kept', async ({
  server,
  openApp,
}, testInfo) => {
  const {page} = await openChat(server, openApp);
  const path = testInfo.outputPath('markers.zip');
  await writeFile(path, '');
  await truncate(path, MAX_FILE_BYTES + 1);
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await getComposer(page).fill('Markers attached');
  await attachFiles(page, 'Choose files', path);

  await expect(page.getByText('markers.zip: This file is larger than 50 MB.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  await expect(getComposer(page)).toHaveValue('Markers attached');
  expect(requestedUrls.filter(url => url.includes('/api/files'))).toEqual([]);
});

test('Enter does not send while Chinese is being composed', async ({server, openApp}) => {
  const {page, staff, threadId} = await openChat(server, openApp);

  await getComposer(page).fill('mianliao');
  await getComposer(page).dispatchEvent('keydown', {key: 'Enter', isComposing: true});
  await getComposer(page).fill('面料');
  await getComposer(page).press('Enter');

  await expect(getMessage(page, '面料')).toContainText('Sent');
  expect(await listUserMessages(staff, threadId)).toMatchObject([
    {body: 'Welcome'},
    {body: '面料'},
  ]);
});

test('both sides see messages and read marks live', async ({server, openApp, openOffice}) => {
  const {page, staff, orderId, threadId} = await openChat(server, openApp);
  const office = await openOffice(staff, `/orders/${orderId}?thread=${threadId}&tab=chat`);

  await sendText(office, 'Is the yarn dyed?');
  await expect(getMessage(page, 'Is the yarn dyed?')).toBeVisible();
  await sendText(page, 'Since Monday');

  await expect(getMessage(office, 'Since Monday')).toBeVisible();
  await expect(getMessage(office, 'Is the yarn dyed?')).toContainText('Read');
  await expect(getMessage(page, 'Since Monday')).toContainText('Read');
});

test('a chat opens at its first unread message, and sending returns to the end', async ({
  server,
  openApp,
}) => {
  const {owner, staff, threadId} = await createChat(server);
  await insertMessageHistory(server, staff, threadId, 30);

  const page = await openApp(owner, `/orders/${threadId}/chat`);
  await expect(page.getByText('New messages')).toBeInViewport();

  await sendText(page, 'Caught up');
  await expect(getMessage(page, 'Caught up')).toBeInViewport({ratio: 1});
});

test.describe('in a chat of 10,000 messages', () => {
  async function openLongChat(server, openApp) {
    const {owner, staff, threadId} = await createChat(server);
    await insertMessageHistory(server, staff, threadId, 10_000);
    await markAllRead(owner, threadId);
    const page = await openApp(owner, `/orders/${threadId}/chat`);
    await expect(getMessage(page, 'Message 10000')).toBeInViewport();
    return page;
  }

  test('an older page loads without a jump', async ({server, openApp}) => {
    const page = await openLongChat(server, openApp);
    const heldRoutes = [];
    await page.route('**/messages?before=*', route => heldRoutes.push(route));
    const oldestMessage = page.getByText('Message 9951', {exact: true});
    await page.getByRole('region', {name: 'Messages'}).hover();
    await expect(async () => {
      await page.mouse.wheel(0, -10_000);
      await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeInViewport({
        ratio: 1,
        timeout: 500,
      });
    }).toPass();
    await expect.poll(() => heldRoutes).toHaveLength(1);
    await oldestMessage.hover();
    const {y: expectedY} = await oldestMessage.boundingBox();

    await heldRoutes[0].continue();

    await expect(getMessage(page, 'Message 9950')).toBeAttached();
    // The row loses its sender's name once it continues a group.
    await expect
      .poll(async () => Math.abs((await oldestMessage.boundingBox()).y - expectedY))
      .toBeLessThan(30);
  });

  test('a search result opens among its neighbours', async ({server, openApp}) => {
    const page = await openLongChat(server, openApp);

    await page.getByRole('button', {name: 'Search this chat'}).click();
    await page.getByRole('searchbox', {name: 'Search this chat'}).fill('Message 4321');
    await page.getByRole('button', {name: 'Message 4321'}).click();

    await expect(getMessage(page, 'Message 4321')).toBeInViewport();
    await expect(getMessage(page, 'Message 4322')).toBeInViewport();
  });
});
