export const DEV_URL = 'http://127.0.0.1:4781';
export const PRODUCTION_URL = 'http://127.0.0.1:4782';
