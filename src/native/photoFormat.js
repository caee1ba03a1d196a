export const MAX_PHOTO_SIDE_PX = 1600;
export const JPEG_QUALITY_PERCENT = 80;
