export { addToTotals, moveTotals, totalling } from "./keep-totals";
