// The server enforces the same limits. Text lengths count code points.
export const MAX_ITEM_NAME_LENGTH = 80;
export const MAX_LINE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 2000;

export const MAX_ITEM_PHOTOS = 20;
export const MAX_MESSAGE_PHOTOS = 6;
export const MAX_PHOTO_EDGE = 2048;

export const MAX_WARRANTY_MONTHS = 1200;
export const MAX_MONEY_INTEGER_DIGITS = 12;
export const MAX_RECORDS_PER_PUSH = 500;
