import type { ReactNode } from "react";
import type { Metadata } from "next";

import { Article } from "../Article";
import { fetchFlyer } from "./fetch-flyer";
import { InviteFlyer } from "./InviteFlyer";
import { PrintFlyer } from "./PrintFlyer";

export const metadata: Metadata = { title: "Volunteer flyer" };

export default async function FlyerPage({
  searchParams,
}: {
  searchParams: Promise<Record<string, string | string[] | undefined>>;
}): Promise<ReactNode> {
  const { code = "", key = "" } = await searchParams;
  const flyer = await fetchFlyer(String(code), String(key));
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
        <PrintFlyer />
      </div>
      <InviteFlyer {...flyer} />
    </main>
  );
}
