export { captureException, init, setUser } from "@sentry/browser";
