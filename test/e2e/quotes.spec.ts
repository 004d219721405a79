import {expect, test} from '../support/browserFixtures';
import {createChat} from '../support/chat';

const getCard = (page, text) => page.getByRole('article').filter({hasText: text});

async function openBothSides({server, openApp, openOffice}) {
  const {owner, staff, orderId, threadId} = await createChat(server);
  return {
    app: await openApp(owner, `/orders/${threadId}/chat`),
    office: await openOffice(staff, `/orders/${orderId}?thread=${threadId}&tab=chat`),
  };
}

async function submitPriceForm(app, unitPrice, submitName) {
  await app.getByLabel('Unit price').fill(unitPrice);
  await app.getByLabel('Lead time').fill('30');
  await app.getByRole('button', {name: submitName}).click();
  await expect(app.getByRole('dialog')).toBeHidden();
}

async function sendQuote(app, unitPrice) {
  await app.getByRole('button', {name: 'New quote'}).click();
  await submitPriceForm(app, unitPrice, 'Send quote');
}

async function answerPriceRequest({app, office}) {
  await office.getByRole('button', {name: 'Ask for a price'}).click();
  await office.getByRole('button', {name: 'Send request'}).click();
  await app.getByRole('button', {name: 'Reply with a price'}).click();
  await submitPriceForm(app, '4.20', 'Send reply');
}

test('check 6: a second quote supersedes the first, and only it can be approved', async ({
  server,
  openApp,
  openOffice,
}) => {
  const {app, office} = await openBothSides({server, openApp, openOffice});

  await sendQuote(app, '4.80');
  await sendQuote(app, '4.40');

  await expect(getCard(app, '4.80 USD')).toContainText('Superseded');
  await expect(getCard(office, '4.80 USD')).toContainText('Superseded');
  await expect(office.getByRole('button', {name: 'Approve'})).toHaveCount(1);

  await getCard(office, '4.40 USD').getByRole('button', {name: 'Approve'}).click();
  await office.getByRole('dialog').getByRole('button', {name: 'Approve'}).click();

  await expect(getCard(app, '4.40 USD')).toContainText('Approved');
});

test('check 7: the reply to a price request appears as a card', async ({
  server,
  openApp,
  openOffice,
}) => {
  const sides = await openBothSides({server, openApp, openOffice});

  await answerPriceRequest(sides);

  await expect(getCard(sides.app, 'Price reply')).toContainText(
    /4\.20 USD.*30 days.*5,040\.00 USD/,
  );
  await expect(getCard(sides.office, 'Price reply')).toContainText(/4\.20 USD.*30 days/);
});

test('a price reply turns into a prefilled quote', async ({server, openApp, openOffice}) => {
  const {app, office} = await openBothSides({server, openApp, openOffice});
  await answerPriceRequest({app, office});

  await app.getByRole('button', {name: 'Turn into a quote'}).click();
  await app.getByRole('button', {name: 'Send quote'}).click();

  await expect(getCard(app, 'Awaiting approval')).toContainText(/4\.20 USD.*30 days/);
});
