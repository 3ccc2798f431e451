export { drawnShapeTests } from "./drawn-shapes";
export { parseInWorker } from "./parse-in-worker";
export { PARSE_LIMITS, TOO_SLOW } from "./parse-limits";
export type { PlainBoundary } from "./parsers";
export { checkLimit, unreadable } from "./table-limits";
