import arabic from '../../src/translations/ar.json';
import urdu from '../../src/translations/ur.json';
import {openPost} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {
  getButton,
  getCallButton,
  getCard,
  getHeading,
  getRadio,
  getScreenText,
  getTab,
} from '../support/locators';

const RIGHT_TO_LEFT_LANGUAGES = [
  {name: 'Arabic', nativeName: 'العربية', texts: arabic},
  {name: 'Urdu', nativeName: 'اردو', texts: urdu},
];

const expectLeftOf = async (leftLocator, rightLocator) => {
  const leftBox = await leftLocator.boundingBox();
  const rightBox = await rightLocator.boundingBox();
  expect(leftBox.x).toBeLessThan(rightBox.x);
};

/** Resolves with the Latin words of all mounted screens, accessibility labels included. */
const findLatinWords = page =>
  page.locator('#root').evaluate(root => {
    const labels = [...root.querySelectorAll('[aria-label]')].map(element => element.ariaLabel);
    return [...new Set([root.innerText, ...labels].join(' ').match(/[A-Za-z]+/g))];
  });

const deleteAccount = async page => {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await expect(getButton(page, 'Sign in with your phone')).toBeVisible();
};

for (const {name, nativeName, texts} of RIGHT_TO_LEFT_LANGUAGES) {
  test(`check 11: choosing ${name} mirrors the layout and translates the labels`, async ({
    factory,
    openDevice,
  }) => {
    const page = await openDevice(await factory.createClient({displayName: 'مريم حسن'}));
    await expectLeftOf(getTab(page, 'My Jobs'), getTab(page, 'Profile'));
    await getButton(page, 'Settings').click();
    await expectLeftOf(getButton(page, 'Back'), getHeading(page, 'Settings'));

    const restartPromise = page.waitForEvent('load');
    await getRadio(page, nativeName).click();
    await restartPromise;

    await expect(getHeading(page, texts.myJobs.emptyTitle)).toBeVisible();
    await expectLeftOf(getTab(page, texts.tabs.Profile), getTab(page, texts.tabs.MyJobs));
    await expectLeftOf(getButton(page, texts.settings.title), getHeading(page, texts.tabs.MyJobs));
    expect(await findLatinWords(page)).toEqual([]);
    await getButton(page, texts.settings.title).click();
    await expect(getRadio(page, nativeName)).toBeChecked();
    await expectLeftOf(getHeading(page, texts.settings.title), getButton(page, texts.common.back));
    await expectLeftOf(getRadio(page, nativeName), getRadio(page, 'English'));
    expect(await findLatinWords(page)).toEqual(['English']);
  });
}

test('the job of a deleted client still opens for its pro, without the contact', async ({
  factory,
  openDevice,
}) => {
  const {client, pro, job} = await factory.createHiredJob();

  await deleteAccount(await openDevice(client));

  const proPage = await openDevice(pro);
  await getButton(proPage, 'Notifications, some unread').click();
  await getCard(proPage, 'The job was cancelled').click();
  await expect(getScreenText(proPage, 'This job was cancelled.')).toBeVisible();
  await expect(getCallButton(proPage, client)).toBeHidden();
  await expect(proPage.getByText(job.addressText)).toHaveCount(0);
});

test('the job of a deleted pro still opens for its client, who can post it again', async ({
  factory,
  openDevice,
}) => {
  const {client, pro, job} = await factory.createHiredJob();

  await deleteAccount(await openDevice(pro));

  const clientPage = await openDevice(client);
  await openPost(clientPage, job.title);
  await expect(getScreenText(clientPage, 'This job was cancelled.')).toBeVisible();
  await expect(getButton(clientPage, 'Post again')).toBeVisible();
  await expect(getCallButton(clientPage, pro)).toBeHidden();
});
