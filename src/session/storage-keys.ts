export const SESSION_KEY = 'session';
export const REDIRECT_PATH_KEY = 'redirect-path';
