export { captureException, init, setUser } from "@sentry/browser";

// The browser SDK sends sessions only when it is given a release.
export const NO_SESSIONS = {};
