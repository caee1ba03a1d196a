const PAGE_SIZE = 20;

// The in-memory server stores no audio, so it reports one duration for every voice note.
const VOICE_DURATION_SECONDS = 20;

export const createErrorResponse = (status, code, headers = {}) => {
  const data = {error: code, message: `Request failed with code '${code}'`};
  return {status, headers, data: status === 422 ? {...data, fields: {}} : data};
};

/** A route handler throws this to end the request with an error response. */
export class HttpError extends Error {
  constructor(status, code) {
    super(`HTTP ${status}: ${code}`);
    this.response = createErrorResponse(status, code);
  }
}

export const assertCondition = (condition, status, code) => {
  if (!condition) {
    throw new HttpError(status, code);
  }
};

/** Returns the row with `id`. Responds with 404 if it is missing or `isVisible` rejects it. */
export const getRow = (table, id, isVisible = () => true) => {
  const row = table.find(candidate => candidate.id === id);
  assertCondition(row && isVisible(row), 404, 'not_found');
  return row;
};

/** Pages `rows` newest first. `cursor` is an offset. */
export const createPage = (rows, cursor) => {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  return {
    items: rows.toReversed().slice(startIndex, endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
};

export const getVoiceDuration = mediaKey =>
  mediaKey?.endsWith('.m4a') ? VOICE_DURATION_SECONDS : null;

export const assertMediaExists = (database, {photoKeys = [], voiceKey}) => {
  const mediaKeys = voiceKey ? [...photoKeys, voiceKey] : photoKeys;
  const isAvailable = mediaKeys.every(mediaKey => database.mediaKeys.has(mediaKey));
  assertCondition(isAvailable, 422, 'media_unavailable');
};
