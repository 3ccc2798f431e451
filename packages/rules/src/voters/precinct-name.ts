/** Precinct codes repeat across counties and towns, so a voter's precinct reads "101 (Wake)". */
export function precinctName(code: string, within: string): string {
  return within ? `${code} (${within})` : code;
}

export function splitPrecinctName(name: string): {
  code: string;
  within: string;
} {
  const at = name.endsWith(")") ? name.lastIndexOf(" (", name.length - 4) : -1;
  return at > 0
    ? { code: name.slice(0, at), within: name.slice(at + 2, -1) }
    : { code: name, within: "" };
}
