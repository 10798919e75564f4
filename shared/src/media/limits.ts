export const MEGABYTE = 1024 * 1024;

export const MAX_DOCUMENT_MEGABYTES = 25;
export const MAX_DOCUMENT_COUNT = 200;

export const MAX_PHOTO_MEGABYTES = 15;
export const MAX_PHOTO_COUNT = 20_000;
/** The long side of a stored photo, in pixels. */
export const MAX_PHOTO_SIDE = 2560;
export const MAX_CAPTION_LENGTH = 200;
export const PHOTO_PAGE_SIZE = 60;
