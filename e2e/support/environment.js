/** The end-to-end tests use their own ports and database, so they can run beside `npm run dev`. */

export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const DATABASE_NAME = `pannio_e2e_${API_PORT}`;
