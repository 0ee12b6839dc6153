export const SERVER_PORT = process.env.E2E_PORT ?? '8180';
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;

/** The dev server creates this database if it is absent. */
export const DATABASE_URL = process.env.E2E_DATABASE_URL ?? 'postgres:///mealjot_e2e';
