/** The phone's development build expects the API on this port of Metro's host. */
export const API_PORT = 8787;
export const DASHBOARD_PORT = 8788;
export const METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;
