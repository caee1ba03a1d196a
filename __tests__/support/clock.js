import {act} from '@testing-library/react-native';

const FRAME_DURATION_MS = 16;

// Enough for the longest chain of request, store update, render and next request.
const FLUSH_FRAME_COUNT = 6;

// Noon in the market's time zone.
const START_TIME = new Date('2027-03-10T12:00:00+04:00');

beforeEach(() => {
  jest.useFakeTimers({now: START_TIME});
});

export const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs `action`, then the requests, renders and storage writes that follow from it. */
export const runAndFlush = async action => {
  await act(async () => {
    action();
  });
  await flushUpdates();
};

export const flushUpdates = async () => {
  for (let frameIndex = 0; frameIndex < FLUSH_FRAME_COUNT; frameIndex += 1) {
    await advanceTime(FRAME_DURATION_MS);
  }
};
