export { parseInWorker } from "./parse-in-worker";
export type { PlainBoundary } from "./parsers";
