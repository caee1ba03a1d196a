import {act} from '@testing-library/react-native';

const FRAME_DURATION_MS = 16;

// Enough for the longest chain of request, store update, render and next request.
const FLUSH_FRAME_COUNT = 6;

// Noon in the market's time zone.
const START_TIME = new Date('2027-03-10T12:00:00+04:00');

beforeEach(() => {
  jest.useFakeTimers({now: START_TIME});
});

/** Completes the pending requests, renders and storage writes. */
export const flushUpdates = async () => {
  for (let frameIndex = 0; frameIndex < FLUSH_FRAME_COUNT; frameIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
  }
};

/** Does not await the result of `action`, which may depend on a held response. */
export const runAndFlush = async action => {
  await act(async () => {
    action();
  });
  await flushUpdates();
};

export const advanceTime = durationMs => runAndFlush(() => jest.advanceTimersByTime(durationMs));
