export { PastResults, PastResultsSheet } from "./PastResults";
export { useContests } from "./use-contests";
