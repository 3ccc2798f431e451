import fc from "fast-check";
import { expect, test } from "vitest";

import {
  CODE_ALPHABET,
  CODE_LENGTH,
  flyerLink,
  inviteLink,
  normalizeCode,
  readInvite,
  spacedCode,
  typedAddress,
} from "./invite-code";

const codes = fc.string({
  unit: fc.constantFrom(...CODE_ALPHABET),
  minLength: CODE_LENGTH,
  maxLength: CODE_LENGTH,
});
const link = inviteLink({
  server: "https://field.example.test",
  code: "ACD234",
  key: "0f".repeat(16),
});

test("the alphabet has at most one of any characters that look alike", () => {
  for (const alike of ["0OQ", "1IL", "2Z", "5S", "8B", "UV"])
    expect(
      [...alike].filter((each) => CODE_ALPHABET.includes(each)).length,
    ).toBeLessThanOrEqual(1);
});

test("any code survives lower case, spacing and a trip through a link", () => {
  fc.assert(
    fc.property(codes, (code) => {
      expect(normalizeCode(spacedCode(code).toLowerCase())).toBe(code);
      expect(normalizeCode([...code].join("–"))).toBe(code);
      const entry = { server: "http://192.168.1.20:3000", code, key: "abc123" };
      expect(readInvite(`Join us: ${inviteLink(entry)}. Thanks!`)).toEqual(
        entry,
      );
    }),
    { seed: 1 },
  );
});

test("a misread letter or a full-width keyboard gives the code that was meant", () => {
  expect(normalizeCode("sbzu ａ３")).toBe("582VA3");
});

test("a link cut short after its code still works as a typed code", () => {
  expect(readInvite(link.split("&")[0])).toMatchObject({
    code: "ACD234",
    key: undefined,
  });
});

test("a link whose address hides behind a user name gives no server", () => {
  expect(
    readInvite(
      "https://field.example.test@other.example.test/app/join?code=ACD234",
    ).server,
  ).toBeUndefined();
});

test("a link gives its flyer and the address to type", () => {
  expect(flyerLink(link)).toBe(
    `https://field.example.test/flyer?code=ACD234&key=${"0f".repeat(16)}`,
  );
  expect(typedAddress(link)).toBe("field.example.test");
  expect(typedAddress("http://192.168.1.20:3000/app/join?code=ACD234")).toBe(
    "http://192.168.1.20:3000",
  );
});
