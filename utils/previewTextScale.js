// A phone scales text by itself.
export const PREVIEW_TEXT_SCALE = 1;
