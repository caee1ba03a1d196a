import {fillAddress, openPost} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {
  getButton,
  getCallButton,
  getCard,
  getField,
  getHeading,
  getOfferColumn,
  getRadio,
  getScreenText,
  getTab,
} from '../support/locators';

const REQUESTERS = [
  {role: 'client', createRequester: factory => factory.createClient()},
  {role: 'pro', createRequester: factory => factory.createPro({distanceKm: 0})},
];

const createRepliedRequest = async factory => {
  const client = await factory.createClient();
  const shop = await factory.createShop();
  await factory.createReply(shop, await factory.createMaterialRequest(client), {totalPrice: 900});
  return {client, shop};
};

for (const {role, createRequester} of REQUESTERS) {
  test(`check 9: a ${role} requests 50 cement bags and accepts a reply of 900`, async ({
    factory,
    openDevice,
  }) => {
    const requester = await createRequester(factory);
    const shop = await factory.createShop({shopName: 'Nasser Supplies', distanceKm: 3});
    const requesterPage = await openDevice(requester);

    await getTab(requesterPage, 'Materials').click();
    await getButton(requesterPage, 'Request materials').click();
    await getRadio(requesterPage, 'Cement').click();
    await getField(requesterPage, 'Quantity').fill('50');
    await getRadio(requesterPage, 'Tomorrow').click();
    await fillAddress(requesterPage);
    await getButton(requesterPage, 'Publish').click();
    await expect(getScreenText(requesterPage, '50 bags · 0 replies')).toBeVisible();

    const shopPage = await openDevice(shop);
    await expect(getCard(shopPage, 'Cement')).toContainText('50 bags');
    await expect(getCard(shopPage, 'Cement')).toContainText('Al Barsha · 3 km');
    await getButton(shopPage, 'Send reply').click();
    await getField(shopPage, 'Total price').fill('900');
    await getRadio(shopPage, '24 hours').click();
    await getButton(shopPage, 'Send AED 900').click();

    await expect(getOfferColumn(requesterPage, 'Nasser Supplies')).toContainText(/900.*24\shours/);
    await getButton(requesterPage, 'Accept Nasser Supplies').click();
    await getButton(requesterPage, 'Accept and share contacts').click();

    await expect(getCallButton(requesterPage, shop)).toBeVisible();
    await getTab(shopPage, 'My Replies').click();
    await expect(getCallButton(shopPage, requester)).toBeVisible();
    await expect(getScreenText(shopPage, 'Villa 14, Street 23B')).toBeVisible();
  });
}

test('an edited reply replaces the total in the comparison', async ({factory, openDevice}) => {
  const {client, shop} = await createRepliedRequest(factory);
  const shopPage = await openDevice(shop);

  await openPost(shopPage, 'Cement');
  await getButton(shopPage, 'Edit reply').click();
  await expect(getField(shopPage, 'Total price')).toHaveValue('900');
  await getField(shopPage, 'Total price').fill('850');
  await getButton(shopPage, 'Send AED 850').click();

  await expect(getScreenText(shopPage, 'AED 850')).toBeVisible();
  const clientPage = await openDevice(client);
  await getTab(clientPage, 'Materials').click();
  await openPost(clientPage, 'Cement');
  await expect(getHeading(clientPage, '1 reply')).toBeVisible();
  await expect(getOfferColumn(clientPage, shop.shop.shopName)).toContainText('850');
});

test('a withdrawn reply no longer counts for the requester', async ({factory, openDevice}) => {
  const {client, shop} = await createRepliedRequest(factory);
  const shopPage = await openDevice(shop);

  await openPost(shopPage, 'Cement');
  await getButton(shopPage, 'Withdraw reply').click();
  await getButton(shopPage, 'Withdraw').click();

  await expect(getButton(shopPage, 'Send reply')).toBeVisible();
  const clientPage = await openDevice(client);
  await getTab(clientPage, 'Materials').click();
  await expect(getCard(clientPage, 'Cement')).toContainText('0 replies');
});
