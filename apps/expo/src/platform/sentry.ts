export { captureException, init, setUser } from "@sentry/react-native";

export const NO_SESSIONS = { enableAutoSessionTracking: false };
