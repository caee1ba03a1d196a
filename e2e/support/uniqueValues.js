import {test} from '@playwright/test';

// These keep the latitude and the longitude of `createUniquePosition` in range.
const GRID_ROW_COUNT = 35;
const GRID_COLUMN_COUNT = 115;

// The counters belong to one worker process; `workerIndex` is unique within a test run.
let phoneCount = 0;
let positionCount = 0;

export const createUniquePhone = () => {
  phoneCount += 1;
  const subscriberNumber = test.info().workerIndex * 10_000 + phoneCount;
  return `+97155${String(subscriberNumber).padStart(7, '0')}`;
};

/** Positions are over 200 km apart, twice the largest service radius. */
export const createUniquePosition = () => {
  positionCount += 1;
  return {
    lat: 25 - 2 * (test.info().workerIndex % GRID_ROW_COUNT),
    lng: 170 - 3 * (positionCount % GRID_COLUMN_COUNT),
  };
};
