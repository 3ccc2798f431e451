import type { ReactNode } from "react";
import type { Metadata } from "next";

import {
  APP_LANGUAGE_TABLE,
  APP_LANGUAGES,
} from "@field/rules/platform/app-languages";

import { Article } from "../Article";
import { readersLanguage } from "../readers-language";
import { fetchFlyer } from "./fetch-flyer";
import { InviteFlyer } from "./InviteFlyer";
import { PrintFlyer } from "./PrintFlyer";

export const metadata: Metadata = { title: "Volunteer flyer" };

export default async function FlyerPage({
  searchParams,
}: {
  searchParams: Promise<Record<string, string | string[] | undefined>>;
}): Promise<ReactNode> {
  const { code = "", key = "", language: named } = await searchParams;
  const flyer = await fetchFlyer(String(code), String(key));
  const language = await readersLanguage(named);
  if ("message" in flyer)
    return (
      <Article title="No flyer to print">
        <p>{flyer.message}</p>
        <p>
          <a href="/app/team">Open Team</a> to make a new invite.
        </p>
      </Article>
    );
  return (
    <main className="mx-auto max-w-[8.5in] p-4 print:max-w-none print:p-0">
      <div className="mb-4 flex flex-wrap items-center justify-between gap-4 print:hidden">
        <p className="text-muted flex-1 basis-64">
          Anyone who sees this flyer can join and see the voters in its
          assignments. Post it only where you trust the room.
        </p>
        {APP_LANGUAGES.filter((other) => other !== language).map((other) => (
          <a
            key={other}
            lang={other}
            href={`?${new URLSearchParams({ code: String(code), key: String(key), language: other }).toString()}`}
            className="text-link py-3 underline"
          >
            {APP_LANGUAGE_TABLE[other].name}
          </a>
        ))}
        <PrintFlyer />
      </div>
      <InviteFlyer {...flyer} language={language} />
    </main>
  );
}
