// The server enforces these limits; a test compares them with `server/openapi.json`.
export const TITLE_LENGTH = {min: 5, max: 80};
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_NAME_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_NOTE_LENGTH = 500;
export const MAX_CAPTION_LENGTH = 80;
export const MAX_ITEM_NAME_LENGTH = 80;
export const MAX_AMOUNT = 10_000_000;
export const MAX_PHOTO_COUNT = 6;
export const MAX_ITEM_COUNT = 30;
export const DAYS_RANGE = {min: 1, max: 365};
export const DELIVERY_HOURS_RANGE = {min: 1, max: 720};
export const RADIUS_KM_RANGE = {min: 5, max: 100};

// These are rules of the server's services, which the OpenAPI document does not describe.
export const MAX_OPEN_POST_COUNT = 10;
export const MAX_WORK_PHOTO_COUNT = 30;
export const MAX_VOICE_DURATION_SECONDS = 120;
