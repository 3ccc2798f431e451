// Free of zod, so that the app can use these without loading it.

export const ROLES = ["admin", "volunteer", "finance"] as const;
export type Role = (typeof ROLES)[number];

export const OFFICE_LEVELS = ["federal", "state", "local"] as const;
export type OfficeLevel = (typeof OFFICE_LEVELS)[number];

export const MAP_THEME_NAMES = ["day", "night"] as const;
export type MapThemeName = (typeof MAP_THEME_NAMES)[number];

export const MAP_APPEARANCES = [...MAP_THEME_NAMES, "auto"] as const;
export type MapAppearance = (typeof MAP_APPEARANCES)[number];

export const WORK_KINDS = ["phone", "canvass", "petition"] as const;
export type WorkKind = (typeof WORK_KINDS)[number];

export const CHANNELS = ["phone", "door"] as const;
export type Channel = (typeof CHANNELS)[number];

export const PHONE_OUTCOMES = [
  "talked",
  "no_answer",
  "left_message",
  "busy",
  "call_back",
  "refused",
  "wrong_number",
  "disconnected",
  "do_not_call",
  "moved",
  "deceased",
  "other_language",
] as const;
export type PhoneOutcome = (typeof PHONE_OUTCOMES)[number];

export const DOOR_OUTCOMES = [
  "not_home",
  "refused",
  "talked",
  "moved",
  "inaccessible",
] as const;
export type DoorOutcome = (typeof DOOR_OUTCOMES)[number];

export const OUTCOMES = [
  ...PHONE_OUTCOMES,
  "not_home",
  "inaccessible",
] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** The outcomes that count a voter as contacted, on every screen. */
export const CONTACT_OUTCOMES = ["talked", "refused", "call_back"] as const;

export const QUALITY_REASONS = [
  "shared_story",
  "moved_view",
  "made_plan",
  "wants_to_volunteer",
  "wants_to_give",
  "has_question",
] as const;
export type QualityReason = (typeof QUALITY_REASONS)[number];

/** How a voter got their coordinates. A `zip` point is never a door and never decides a precinct. */
export const PLACEMENTS = ["file", "street", "near", "zip", "admin"] as const;
export type Placement = (typeof PLACEMENTS)[number];

export const LAYER_KINDS = ["precinct", "district"] as const;
export type LayerKind = (typeof LAYER_KINDS)[number];

export const AUDIT_KINDS = [
  "export",
  "import",
  "role_change",
  "deletion",
  "change",
] as const;
