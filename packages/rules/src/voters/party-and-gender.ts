import { remember } from "../platform/remember";

const PARTY_SPELLINGS = {
  Democratic: "D DEM DEMOCRAT DEMOCRATS DFL",
  Republican: "R REP GOP REPUBLICANS",
  Unaffiliated:
    "U N I UN UNA UAF NAV NPA NPP PND NP NF NO NON NOP NONE BLK BLANK DTS IND INDEPENDENT NONPARTISAN NOAFFILIATION DECLINEDTOSTATE DECLINETOSTATE",
  Libertarian: "L LN LIB LBR LBT LPF",
  Green: "G GR GRE GRN",
  Constitution: "CST CPF ACN",
  Conservative: "CON",
  "Working Families": "WOR WFP",
  Independence: "",
  Other: "O OTH",
};

const GENDER_SPELLINGS = {
  Female: "F W FEM WOMAN",
  Male: "M MAN",
  Nonbinary: "X NB O OTHER",
};

const UNKNOWN = new Set(["", "NA", "NULL", "UNK", "UNKNOWN"]);

const letters = (text: string): string =>
  text.toUpperCase().replace(/[^A-Z]/g, "");

function bySpelling(spellings: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(spellings).flatMap(([value, others]) =>
      [letters(value), ...others.split(" ")].map(
        (spelling) => [spelling, value] as const,
      ),
    ),
  );
}

const PARTIES = bySpelling(PARTY_SPELLINGS);
const GENDERS = bySpelling(GENDER_SPELLINGS);

/** One name for each party. A party that is not listed here keeps its own, in capitals. */
export const normalizeParty = remember((text: string): string | null => {
  const spelling = letters(text);
  if (UNKNOWN.has(spelling)) return null;
  return (
    PARTIES.get(
      spelling.replace(/PARTY(AFFILIATION|PREFERENCE)?$/, "") || spelling,
    ) ?? text.trim().toUpperCase()
  );
});

export const normalizeGender = remember((text: string): string | null => {
  return GENDERS.get(letters(text)) ?? null;
});
