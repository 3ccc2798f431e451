/** A screen of the sample campaign, and the buttons to press on it. */
type Way = [screen: string, ...presses: (string | RegExp)[]];

/** Ways to what takes a screen's place, or a part of it. */
export const VIEWS: Way[] = [
  ["/map", "Party"],
  ["/map", "Find"],
  ["/profile", "Campaigns"],
  ["/profile", "Campaigns", "Create campaign"],
];

export const SHEETS: Way[] = [
  ["/assistant", "Analyze a turf"],
  ["/call/[id]", "Recent calls"],
  ["/calls/[id]", "Export"],
  ["/calls/[id]", "Manage"],
  ["/calls/[id]", "Manage", /settings/i],
  ["/canvass/[id]", "Log door"],
  ["/follow-ups", "Assign"],
  ["/data", "Delete campaign"],
  ["/donors", "Add donor"],
  ["/donors", /^Import$/],
  ["/donors/[id]", "Enter a gift"],
  ["/donors/connections", "API keys"],
  ["/donors/connections", "Webhooks"],
  ["/import/[id]", /^Home address/],
  ["/lists/[id]", "Rename"],
  ["/map", "Shading"],
  ["/petitions", "New petition"],
  ["/petitions/[id]", "Felix Fibstone"],
  ["/team", "Invite with options"],
  ["/team", "Invite volunteers"],
  ["/team", "Invite volunteers", "Room view"],
  ["/team", "Elena Figmentfield"],
  ["/turfs/[id]", "Assign"],
  ["/voters/[id]", "Correct"],
];
