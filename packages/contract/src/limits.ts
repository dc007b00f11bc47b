export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_JSON_BODY_BYTES = 256 * 1024;

// Text lengths count Unicode code points.
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_REPLY_LENGTH = 500;
export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_LABEL_LENGTH = 120;
export const MAX_LINK_LENGTH = 2000;
export const MAX_REPORT_DETAILS_LENGTH = 1000;
export const MAX_SEARCH_QUERY_LENGTH = 100;

export const VERIFICATION_CODE_LENGTH = 6;
export const VERIFICATION_CODE_TTL_MINUTES = 10;

export const MAX_RECIPIENT_COUNT = 10;
export const MAX_ATTACHMENT_COUNT = 20;
export const MAX_WAVEFORM_SAMPLE_COUNT = 100;
export const MAX_DRAFT_COUNT = 200;
export const MAX_CONTACT_COUNT = 1000;
export const MAX_REPLY_COUNT_PER_MEMBER = 100;
export const MAX_SHARED_SEAL_COUNT_PER_DAY = 100;
export const CAPSULE_PAGE_SIZE = 30;

export const MAX_SIZE_BYTES = {
  photo: 25 * BYTES_PER_MEGABYTE,
  video: 200 * BYTES_PER_MEGABYTE,
  audio: 25 * BYTES_PER_MEGABYTE,
  file: 25 * BYTES_PER_MEGABYTE,
} as const;
export const MAX_POSTER_SIZE_BYTES = 2 * BYTES_PER_MEGABYTE;

export const MAX_DURATION_SECONDS = { video: 180, audio: 600 } as const;
/** Encoders finish the frame in progress, so a recording stopped at the limit is slightly longer. */
export const DURATION_TOLERANCE_SECONDS = 1;

export const SIGNED_URL_TTL_SECONDS = 15 * 60;
