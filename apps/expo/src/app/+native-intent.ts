import { routeForLink } from "~/features/join/route-for-link";

export function redirectSystemPath({ path }: { path: string }): string {
  return routeForLink(path);
}
