import type { Role } from "@field/validators/platform/enums";

import type { IconName } from "~/components/ui";

export interface Destination {
  label: string;
  path: string;
  icon: IconName;
  /** Left out: everyone. */
  roles?: Role[];
  /** Screens with paths of their own that belong under it. */
  alsoAt?: string[];
}

/** Every top-level place, in order. A phone shows the first few as tabs and the rest under More. */
const DESTINATIONS: Destination[] = [
  {
    label: /* i18n */ "Home",
    path: "/",
    icon: "home",
    alsoAt: ["/call", "/canvass", "/collect", "/my-follow-ups", "/floor"],
  },
  {
    label: /* i18n */ "Map",
    path: "/map",
    icon: "map",
    roles: ["admin"],
    alsoAt: ["/layers"],
  },
  {
    label: /* i18n */ "Calls",
    path: "/calls",
    icon: "phone",
    roles: ["admin"],
    alsoAt: ["/follow-ups", "/do-not-call"],
  },
  {
    label: /* i18n */ "Team",
    path: "/team",
    icon: "users",
    roles: ["admin"],
    alsoAt: ["/voids"],
  },
  {
    label: /* i18n */ "Lists",
    path: "/lists",
    icon: "list",
    roles: ["admin"],
    alsoAt: ["/voters"],
  },
  {
    label: /* i18n */ "Turfs",
    path: "/turfs",
    icon: "map-pin",
    roles: ["admin"],
  },
  {
    label: /* i18n */ "Scripts",
    path: "/scripts",
    icon: "file-text",
    roles: ["admin"],
  },
  {
    label: /* i18n */ "Petitions",
    path: "/petitions",
    icon: "edit-3",
    roles: ["admin"],
  },
  {
    label: /* i18n */ "Donors",
    path: "/donors",
    icon: "heart",
    roles: ["admin", "finance"],
  },
  {
    label: /* i18n */ "Call time",
    path: "/call-time",
    icon: "clock",
    roles: ["admin", "finance"],
  },
  {
    label: /* i18n */ "Import",
    path: "/import",
    icon: "upload",
    roles: ["admin"],
    alsoAt: ["/elections"],
  },
  {
    label: /* i18n */ "Data",
    path: "/data",
    icon: "database",
    roles: ["admin"],
  },
  { label: /* i18n */ "Assistant", path: "/assistant", icon: "message-circle" },
  { label: /* i18n */ "Profile", path: "/profile", icon: "user" },
];

const MORE: Destination = {
  label: /* i18n */ "More",
  path: "/more",
  icon: "more-horizontal",
};
const MOST_TABS = 5;

export function destinationsFor(role: Role): Destination[] {
  return DESTINATIONS.filter(({ roles }) => roles?.includes(role) ?? true);
}

/** What a phone's tab bar holds, and what is left for its More screen. */
export function tabsFor(role: Role): {
  tabs: Destination[];
  more: Destination[];
} {
  const all = destinationsFor(role);
  if (all.length <= MOST_TABS) return { tabs: all, more: [] };
  return {
    tabs: [...all.slice(0, MOST_TABS - 1), MORE],
    more: all.slice(MOST_TABS - 1),
  };
}

export function isAt(
  { path, alsoAt = [] }: Destination,
  pathname: string,
): boolean {
  return [path, ...alsoAt].some(
    (start) => pathname === start || pathname.startsWith(`${start}/`),
  );
}

/** A screen has the roles of the destination that it is under. One under none is for admins. */
export function mayOpen(role: Role, pathname: string): boolean {
  return (
    role === "admin" ||
    [...destinationsFor(role), ...tabsFor(role).tabs].some((destination) =>
      isAt(destination, pathname),
    )
  );
}
