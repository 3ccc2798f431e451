import { counted } from "../platform/wording";

export function joinedTurfsWords(voters: number): string {
  return `${counted(voters, "voter")} joined the turf that has their building`;
}
