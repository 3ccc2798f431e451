import { storage } from "./storage";

const KEY = "field.campaign";

export function readChosenCampaign(): string | null {
  return storage.get(KEY);
}

export function writeChosenCampaign(campaignId: string | null): void {
  if (campaignId) storage.set(KEY, campaignId);
  else storage.remove(KEY);
}
