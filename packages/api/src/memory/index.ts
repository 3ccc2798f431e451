export { inMemory, type CampaignIndex } from "./in-memory";
export { keepWarm } from "./keep-warm";
