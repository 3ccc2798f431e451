import { randomBytes } from "node:crypto";
import { buffer, text } from "node:stream/consumers";
import { expect, test } from "vitest";

import { callerFor, newCampaign, startStandIn } from "../../testing";
import { csvDownload } from "./downloads";
import { receiveWholeUpload } from "./receive-upload";
import { readFile, storeFile } from "./stored-files";

test("a stored file reads back whole, and from any byte", async () => {
  const { transact } = await newCampaign();
  const content = randomBytes(2_500_000);
  const { fileId, size } = await storeFile(transact, [
    content.subarray(0, 7),
    content.subarray(7),
  ]);
  expect(size).toBe(content.length);
  expect((await buffer(readFile(transact, fileId))).equals(content)).toBe(true);
  expect(
    (await buffer(readFile(transact, fileId, 1_500_001))).equals(
      content.subarray(1_500_001),
    ),
  ).toBe(true);
});

test("a stream that fails leaves no chunks behind", async () => {
  const { transact } = await newCampaign();
  function* failing() {
    yield randomBytes(1_200_000);
    throw new Error("cut");
  }
  await expect(storeFile(transact, failing())).rejects.toThrow("cut");
  expect(await transact(({ sql }) => sql("select from file_chunk"))).toEqual(
    [],
  );
});

test("text that looks like a formula stays text in a CSV, and numbers stay numbers", async () => {
  const { body } = csvDownload(
    "notes",
    ["Note", "Lng"],
    [
      [
        ["=1+1", -87.5],
        ["two\nlines", null],
      ],
    ],
  );
  expect(await text(body)).toBe(
    `\ufeffNote,Lng\r\n'=1+1,-87.5\r\n"two\nlines",\r\n`,
  );
});

test("an upload gives its file and fields, and one over the limit is refused", async () => {
  const server = await startStandIn(async (request, response) => {
    const result = await receiveWholeUpload(request, 2 ** 20).then(
      ({ name, file, fields }) => `${name} ${file} ${fields.kind}`,
      (error) => error.message,
    );
    response.end(result);
  });
  const send = async (content) =>
    (
      await callerFor(server).upload(
        "/",
        { name: "año.csv", content },
        { kind: "x" },
      )
    ).body;
  expect(await send("a,b")).toBe("año.csv a,b x");
  expect(await send("x".repeat(2 ** 20 + 1))).toBe(
    "The file is over the limit of 1 MB.",
  );
  expect(await send("x".repeat(2 ** 21))).toBe(
    "The file is over the limit of 1 MB.",
  );
  await server.stop();
});
