import { routeForLink } from "~/features/onboarding/join/route-for-link";

export function redirectSystemPath({ path }: { path: string }): string {
  return routeForLink(path);
}
