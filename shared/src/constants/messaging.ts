export const NOTICE_AUDIENCES = ['all', 'participants'] as const;
export type NoticeAudience = (typeof NOTICE_AUDIENCES)[number];

export const MAX_NOTICE_TITLE_LENGTH = 200;
export const MAX_NOTICE_BODY_LENGTH = 5000;

// The recent list is what a phone keeps offline: 90 notices of maximum length in a 3-byte script are 1.45 MB.
export const RECENT_PINNED_NOTICE_COUNT = 60;
export const RECENT_UNPINNED_NOTICE_COUNT = 30;

export const SENDER_ROLES = ['participant', 'organiser'] as const;
export type SenderRole = (typeof SENDER_ROLES)[number];

export const MAX_MESSAGE_LENGTH = 1000;
export const MESSAGE_PAGE_SIZE = 50;

export const MAX_CHANNEL_NAME_LENGTH = 60;
/** The app shows this name in the user's language. */
export const DEFAULT_CHANNEL_NAME = 'General';
