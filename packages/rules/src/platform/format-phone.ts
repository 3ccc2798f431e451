/** An E.164 number as Americans write it: "(850) 555-0123". Other countries' numbers stay as they are. */
export function formatPhone(e164: string): string {
  return e164.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, "($1) $2-$3");
}
