import { readFile } from "node:fs/promises";
import type { ReactNode } from "react";
import { headers } from "next/headers";
import Markdown from "react-markdown";

import { Article } from "./Article";

/** A page that the operator can replace. Its file is read each time, so an edit needs no restart. */
export async function Policy({
  name,
  title,
}: {
  name: "privacy" | "terms";
  title: string;
}): Promise<ReactNode> {
  const file = decodeURI((await headers()).get(`x-${name}-file`) ?? "");
  return (
    <Article title={title}>
      <Markdown components={{ h1: "h2" }}>
        {await readFile(/* turbopackIgnore: true */ file, "utf8")}
      </Markdown>
    </Article>
  );
}
