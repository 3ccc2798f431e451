// Each window keeps its own campaign. A new window starts with the one last chosen in any.
const KEY = "field.campaign";

export function readChosenCampaign(): string | null {
  const campaignId = sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY);
  if (campaignId) sessionStorage.setItem(KEY, campaignId);
  return campaignId;
}

export function writeChosenCampaign(campaignId: string | null): void {
  for (const store of [sessionStorage, localStorage])
    if (campaignId) store.setItem(KEY, campaignId);
    else store.removeItem(KEY);
}
