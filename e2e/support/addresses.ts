// E2E_PORT moves all three servers, and names the run's database.
export const API_PORT = Number(process.env.E2E_PORT ?? 8200);
export const SCENARIO_PORT = API_PORT + 1;
export const PREVIEW_PORT = API_PORT + 2;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const SCENARIO_URL = `http://127.0.0.1:${SCENARIO_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
