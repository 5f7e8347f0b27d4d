export const FAKE_API_PORT = 4000;
