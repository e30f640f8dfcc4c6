import axios from "axios";

/** `npm run dev` sets the variable. A static export is served from the API's own origin. */
export const DEV_API_URL: string = process.env.EXPO_PUBLIC_DEV_API_URL ?? window.location.origin;

/** The dev server's `/dev` routes. */
export const devHttpClient = axios.create({ baseURL: `${DEV_API_URL}/dev` });
