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
