/** Precinct codes repeat across counties and towns, so a voter's precinct reads "101 (Wake)". */
export function precinctName(code: string, within: string): string {
  return within ? `${code} (${within})` : code;
}

export function splitPrecinctName(name: string): {
  code: string;
  within: string;
} {
  const [, code = name, within = ""] = /^(.+) \((.+)\)$/.exec(name) ?? [];
  return { code, within };
}
