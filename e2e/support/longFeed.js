import {expect} from '@playwright/test';
import {MAX_OPEN_POST_COUNT} from '../../src/config/limits';
import {getButton, getCard, getScreenText} from './locators';

const SCROLL_STEP_TIMEOUT_MS = 200;
const SCROLL_TIMEOUT_MS = 180_000;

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

/** The list mounts only the rows near the viewport, so each step scrolls to `edgeRow`. */
const scrollToJob = (page, job, edgeRow) =>
  expect(async () => {
    await edgeRow.evaluate(element => element.scrollIntoView({block: 'center'}));
    await expect(getCard(page, job.title)).toBeInViewport({timeout: SCROLL_STEP_TIMEOUT_MS});
  }).toPass({intervals: [0], timeout: SCROLL_TIMEOUT_MS});

export const scrollToLastJob = (page, job) =>
  scrollToJob(page, job, getButton(page, 'Send quote').last());

export const scrollToFirstJob = (page, job) =>
  scrollToJob(page, job, getScreenText(page, /^Quote for free/));
