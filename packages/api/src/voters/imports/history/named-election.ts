import type { NamedElection } from "../../elections/save-elections";

/** The election that an `electionKey` stands for. Null for a column that is only numbered. */
export function namedElection(key: string): NamedElection | null {
  const [, written, type] = /^(\d{4}[-\d]*) (.+)$/.exec(key) ?? [];
  if (!written || !type) return null;
  const year = written.slice(0, 4);
  const date = `${written}-01-01`.slice(0, 10);
  if (type === "general") {
    const firstMonday = 1 + ((8 - new Date(date).getUTCDay()) % 7);
    return {
      name: `${year} general`,
      date: `${year}-11-0${firstMonday + 1}`,
      isDateExact: true,
    };
  }
  const when =
    written === year
      ? year
      : new Date(date).toLocaleDateString("en-US", {
          month: "long",
          year: "numeric",
          timeZone: "UTC",
        });
  return {
    name: `${when} ${type === "other" ? "election" : type}`,
    date,
    isDateExact: written === date,
  };
}

/** Holds the ballots of a campaign that has not yet said which election it is working on. */
export const unnamedElection = (thisYear: number): NamedElection => ({
  name: "Current election",
  date: `${thisYear}-12-31`,
  isDateExact: false,
});
