export { addToTotals, moveTotals } from "./keep-totals";
