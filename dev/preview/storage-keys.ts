/** `localStorage` keys through which browser tests configure the preview before it loads. */
export const API_BASE_URL_KEY = 'preview.apiBaseUrl';
export const SECURE_STORAGE_PREFIX = 'preview.secure.';
