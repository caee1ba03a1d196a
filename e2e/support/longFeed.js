import {expect} from '@playwright/test';
import {MAX_OPEN_POST_COUNT} from '../../src/config/limits';
import {getCard} from './locators';

const SCROLL_STEP_PX = 2500;
const SCROLL_TIMEOUT_MS = 120_000;

/** Creates `jobCount` plumbing jobs with a photo each, and resolves with them, newest first. */
export const createFeedJobs = async (api, factory, jobCount) => {
  const jobs = [];
  let client;
  let photoKeys;
  for (let index = 0; index < jobCount; index += 1) {
    if (index % MAX_OPEN_POST_COUNT === 0) {
      client = await factory.createClient();
      photoKeys = [await api.uploadMedia(client, 'sink-leak.jpg')];
    }
    jobs.unshift(
      await factory.createJob(client, {title: `Flat ${index + 1} has a leak`, photoKeys}),
    );
  }
  return jobs;
};

const scrollToJob = async (page, job, stepPx) => {
  const {width, height} = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, stepPx);
    await expect(getCard(page, job.title)).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0], timeout: SCROLL_TIMEOUT_MS});
};

export const scrollToLastJob = (page, job) => scrollToJob(page, job, SCROLL_STEP_PX);

export const scrollToFirstJob = (page, job) => scrollToJob(page, job, -SCROLL_STEP_PX);
