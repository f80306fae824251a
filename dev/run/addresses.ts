const port = (name: string, usual: number) => Number(process.env[name] || usual);

export const API_PORT = port('PORT', 3000);
export const APP_PORT = port('APP_PORT', 8081);

/** The browser needs a name: passkeys refuse an IP address, and the cookie needs one site. */
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

export const LOOPBACK = '127.0.0.1';
export const DIRECT_API_URL = `http://${LOOPBACK}:${API_PORT}`;
