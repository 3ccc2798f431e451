export { countUse, usesSoFar, type Limit } from "./count-use";
