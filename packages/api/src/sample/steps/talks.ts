import type { AttemptCapture } from "@field/validators/contacts/attempts";

type Talk = Pick<
  AttemptCapture,
  "support" | "answers" | "notes" | "qualityReasons"
>;

/** Conversations that left nothing to act on. Answers fit the Voter ID starter script. */
export const PLAIN_TALKS: Talk[] = [
  { support: 5, answers: { vote: "Yes" } },
  { support: 5, answers: { vote: "Yes" }, notes: "In a hurry, but with us." },
  { support: 4, answers: { vote: "Yes" } },
  { support: 4, answers: { vote: "Yes", help: ["Yard sign"] } },
  { support: 3, answers: { vote: "Not sure" } },
  {
    support: 3,
    answers: { vote: "Not sure" },
    notes: "Has not followed the race yet.",
  },
  { support: 2, answers: { vote: "No" } },
  { support: 1, answers: { vote: "No" }, notes: "Polite, but decided." },
];

export const QUALITY_TALKS: Talk[] = [
  {
    support: 5,
    answers: { vote: "Yes", help: ["Volunteer"] },
    qualityReasons: ["wants_to_volunteer"],
    notes:
      "Retired teacher, free on weekday mornings. Would rather knock doors than phone.",
  },
  {
    support: 4,
    answers: { vote: "Yes" },
    qualityReasons: ["shared_story", "moved_view"],
    notes:
      "Their street flooded twice last spring and nobody from the city came. Warmed up once we talked about the drainage plan.",
  },
  {
    support: 3,
    answers: { vote: "Not sure", decide: "A clear answer on property tax" },
    qualityReasons: ["has_question"],
    notes:
      "On a fixed income. Wants to know whether the senior exemption stays. I promised that someone would call this week.",
  },
  {
    support: 5,
    answers: { vote: "Yes" },
    qualityReasons: ["made_plan"],
    notes:
      "Voting early on the first Saturday, at the library, and driving two neighbors.",
  },
  {
    support: 5,
    answers: { vote: "Yes", help: ["Donate", "Yard sign"] },
    qualityReasons: ["wants_to_give"],
    notes:
      "Wants to give monthly and asked for the link. Corner lot, good for a big sign.",
  },
  {
    support: 2,
    answers: { vote: "No" },
    qualityReasons: ["shared_story", "has_question"],
    notes:
      "Runs a repair shop and waited five months for a permit. Leans against, but would come to a small-business evening.",
  },
  {
    support: 4,
    answers: { vote: "Yes" },
    qualityReasons: ["moved_view", "made_plan"],
    notes:
      "Was going to sit this one out. Works nights, so we went through how to ask for a mail ballot.",
  },
  {
    support: 3,
    answers: { vote: "Not sure", decide: "What happens to the bus route" },
    qualityReasons: ["shared_story"],
    notes:
      "Takes the bus to work, and the last one now leaves before the shift ends. Would like to tell the candidate in person.",
  },
  {
    support: 5,
    answers: { vote: "Yes", help: ["Volunteer"] },
    qualityReasons: ["wants_to_volunteer", "shared_story"],
    notes:
      "Speaks Spanish and offered to host a coffee for the apartment building.",
  },
  {
    support: 4,
    answers: { vote: "Yes" },
    qualityReasons: ["has_question"],
    notes:
      "Has two children at the elementary school. Asked where we stand on a crossing guard for the main road.",
  },
];
