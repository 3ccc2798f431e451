export { clientNetwork } from "./client-network";
export { countUse, usesSoFar, type Limit } from "./count-use";
export { limitRequests } from "./limit-requests";
