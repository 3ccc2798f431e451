import fc from "fast-check";
import { expect, test } from "vitest";

import { readRequest } from "./assistant/assistant-request";
import { redact } from "./assistant/redact";
import { mergeParts, mergeText, unknownFields } from "./contacts/merge-fields";
import { formatMoney, readCents, toDollars } from "./fundraising/money";
import { readSignedName } from "./petitions/signed-name";
import { nameCase } from "./platform/name-case";
import { readTypedDate, withDateSlashes } from "./platform/typed-date";
import { cutText } from "./platform/wording";
import {
  CODE_ALPHABET,
  inviteLink,
  normalizeCode,
  readInvite,
} from "./team/invite-code";
import { awkwardText, longRuns, runs } from "./testing/fuzz";
import { normalizeGender, normalizeParty } from "./voters/party-and-gender";
import { precinctName, splitPrecinctName } from "./voters/precinct-name";

const forAll = (...parts) => fc.assert(fc.property(...parts), runs(1_000));

test("an amount reads back as written, and other text is whole cents or nothing", () => {
  forAll(fc.integer({ min: 1, max: 1e8 }), (cents) => {
    expect(readCents(toDollars(cents))).toBe(cents);
    expect(readCents(formatMoney(toDollars(cents)))).toBe(cents);
  });
  forAll(awkwardText("USD", "250", ",000", ".5"), (text) => {
    const cents = readCents(text);
    if (cents !== null)
      expect(cents).toBe(Math.round(Number(text.replace(/[^\d.]/g, "")) * 100));
  });
});

test("a typed date is a real day or nothing, and its slashes settle at once", () => {
  forAll(awkwardText("02", "29", "/", "2024"), (text) => {
    const shown = withDateSlashes(text);
    expect(withDateSlashes(shown)).toBe(shown);
    const date = readTypedDate(shown);
    if (date) expect(new Date(date).toISOString().slice(0, 10)).toBe(date);
  });
});

test("a merged value stays text, whatever it and the script hold", () => {
  const script = awkwardText("{", "}}", "{precinct}", "voter.", "firstName");
  forAll(script, script, (text, value) => {
    const precinct = `<${value}>`;
    expect(mergeParts(`{precinct} ${text}`, { precinct })[0]).toEqual({
      merged: true,
      text: precinct,
    });
    if (!text.includes("{")) expect(mergeText(text, {})).toBe(text);
    for (const name of unknownFields(text)) expect(text).toContain(`{${name}}`);
  });
});

test("an invite link is found in any message, and a code has one spelling", () => {
  const code = fc.string({
    unit: fc.constantFrom(...CODE_ALPHABET),
    minLength: 6,
    maxLength: 6,
  });
  forAll(code, awkwardText(), awkwardText(), (code, before, after) => {
    const entry = { server: "https://field.example", code, key: "abc123" };
    expect(readInvite(`${before} ${inviteLink(entry)} ${after}`)).toEqual(
      entry,
    );
    expect(normalizeCode(normalizeCode(before))).toBe(normalizeCode(before));
  });
});

test("reading a name, party, gender or precinct loses nothing, and settles at once", () => {
  forAll(
    awkwardText("MC", "o'", "III", "dem", "Party", "F", " (", ")"),
    (text) => {
      const [party, gender] = [normalizeParty(text), normalizeGender(text)];
      if (party) expect(normalizeParty(party)).toBe(party);
      if (gender) expect(normalizeGender(gender)).toBe(gender);
      expect(
        nameCase(text).localeCompare(text, "en", { sensitivity: "base" }),
      ).toBe(0);
      const { code, within } = splitPrecinctName(text);
      expect(precinctName(code, within)).toBe(text);
    },
  );
});

test("a signed name is words of letters and digits", () => {
  forAll(awkwardText("Jr.", "Ana", "Ødegård"), (text) => {
    for (const word of readSignedName(text))
      expect(word).toMatch(/^[\p{L}\p{N}]+$/u);
  });
});

test("no text around a name or a phone number lets it past redaction", () => {
  const vocabulary = {
    english: new Set(["rose"]),
    names: new Set(["rose"]),
    streets: new Set<string>(),
  };
  forAll(awkwardText("the"), awkwardText("[removed]"), (before, after) => {
    expect(redact(`${before} Rose 555-0142 ${after}`, vocabulary)).not.toMatch(
      /Rose|0142/,
    );
  });
});

test("no text after it hides a request to delete", () => {
  const request = readRequest("Delete the list");
  expect(request).toBeDefined();
  forAll(awkwardText(), (text) => {
    expect(readRequest(`Delete the list ${text}`)).toEqual(request);
  });
});

test("no pattern backtracks over a long run", () => {
  for (const text of longRuns("{")) {
    expect(splitPrecinctName(text).within).toBe("");
    expect(readCents(text)).toBeNull();
    expect(unknownFields(text)).toEqual([]);
  }
});

test("cut text holds only whole characters", () => {
  forAll(awkwardText("🙂"), fc.nat(12), (text, length) => {
    expect(cutText(text, length).isWellFormed()).toBe(true);
  });
});
