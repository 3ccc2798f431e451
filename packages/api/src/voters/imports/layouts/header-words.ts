import { remember } from "@field/rules/platform/remember";

/** The words that headers are made of. The first of each group stands for the rest. */
const WORDS = `voter voters vtr registrant elector, person, registration registered reg regn regis registr,
  home res residence residential resident legal physical permanent perm domicile primary voting situs v r ra rs,
  id identification identifier ref, number num nbr no, external, unique, display, file, state statewide sos sboe sta,
  county cnty locality parish, van, vendor, vuid, suid, ascension, vrn, ncid, lal, dwid, nationbuilder,
  name nm nam, first f fst given, last l lst family, surname, full whole complete, suffix suff sfx suf, generation,
  address addresses addr adress add ad, street str, st, house hse hs blk, fraction frac half, character, prefix pre, post,
  direction directional dir, type typ designator, non, standard std, unit uni apt apartment suite lot, building bldg,
  extension, secondary extra, city, town, municipality, zip postal, lat latitude, lng lon long longitude,
  birth born, date dt day at, year yr, dob, yob, age, gender sex, party parties, affiliation aff affil,
  political, enrollment enroll, language lang, preferred pref preference best main, spoken, ballot,
  phone phones telephone telephones tel ph, cell cellular mobile wireless, landline, work, daytime, area, exchange, part,
  precinct pct prec, ward, district dist, congressional congress cong, us, legislative leg, assembly,
  representative rep, delegate, lower, senate, council, commission commissioner commiss, cd, hd, sd,
  support, score, level, vote votes, voted, history, count, cast, times, already has, early, returned,
  status, deceased, protected confidential, election, 1 one, 2 two, 3, 4 four, 5, a, b`;
/** These say nothing about what a column holds. */
const FILLERS =
  "personal text txt code cod cde desc description lbl abbrv abbr value of is ind flag line current formatted vb vf tsmart voterbase cass";
/** Some county systems start each header with its data type: "szSitusCity". */
const TYPE_PREFIX = /^(sz|s|l(?!Name))(?=[A-Z][a-z])/;

const MEANINGS = new Map([
  ...WORDS.split(",").flatMap((group) => {
    const spellings = group.trim().split(" ");
    return spellings.map((spelling) => [spelling, spellings[0]!] as const);
  }),
  ...FILLERS.split(" ").map((filler) => [filler, ""] as const),
]);
const LONGEST_WORD = Math.max(
  ...[...MEANINGS.keys()].map(({ length }) => length),
);

/** Headers are compared without case, spaces or punctuation. */
export const headerKey = (header: string): string =>
  header.toLowerCase().replace(/[^\p{L}\d]/gu, "");

/**
 * "RegStNum", "REGSTNUM" and "reg_st_#" are all "registration", "st" and "number". A header with any
 * other word has none, which keeps "Mailing City" and "Former Last Name" from passing for the voter's own.
 */
export const headerWords = remember((header: string): string[] => {
  const key = headerKey(header.replace(TYPE_PREFIX, "").replace("#", "number"));
  // The fewest words that spell each start of the key.
  const spelled: (string[] | undefined)[] = [[]];
  for (let end = 1; end <= key.length; end++) {
    for (let start = Math.max(0, end - LONGEST_WORD); start < end; start++) {
      const [before, word] = [
        spelled[start],
        MEANINGS.get(key.slice(start, end)),
      ];
      if (
        before &&
        word !== undefined &&
        before.length < (spelled[end]?.length ?? Infinity)
      )
        spelled[end] = [...before, word];
    }
  }
  const words = spelled[key.length]?.filter(Boolean) ?? [];
  // Alone, CD is a congressional district. Beside other words it is "code".
  return words.length > 1 ? words.filter((word) => word !== "cd") : words;
});
