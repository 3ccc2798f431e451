import { hash } from "node:crypto";
import { eq, sql } from "drizzle-orm";

import { keyedDigest } from "@field/auth";
import type { CampaignScope, Queries } from "@field/db";
import { requestReceipt } from "@field/db/schema/platform/receipts";

import { sealText, unsealText } from "../sealed-text";
import type { Services } from "../services";

type Part = "made" | "reply";

export interface Kept {
  value: unknown;
  /** Whether the request that it answered had other details than this one. */
  differs: boolean;
}

/** What the server remembers of one request. A reply may hold a password or an invite, so its key comes from the request's id. */
export class Receipt {
  readonly #services: Services;
  readonly #digest: string;
  readonly #key: string;
  readonly #details: string;

  constructor(services: Services, identity: unknown[], details: unknown) {
    const request = JSON.stringify(identity);
    this.#services = services;
    this.#digest = keyedDigest(services.secretKey, "receipt", request);
    this.#key = keyedDigest(services.secretKey, "receipt key", request);
    this.#details = hash("sha256", JSON.stringify(details));
  }

  /** Makes repeats take turns, in any process, until the transaction ends. */
  async lock(scope: CampaignScope): Promise<void> {
    await scope.sql("select pg_advisory_xact_lock(hashtextextended($1, 0))", [
      this.#digest,
    ]);
  }

  async read(queries: Queries, part: Part): Promise<Kept | undefined> {
    const [row] = await queries.db
      .select({ sealed: requestReceipt[part] })
      .from(requestReceipt)
      .where(eq(requestReceipt.digest, this.#digest));
    return row?.sealed ? this.#open(row.sealed) : undefined;
  }

  /** Stores the part unless a repeat got there first, and returns the one that stands. */
  async keep(
    queries: Queries,
    part: Part,
    value: unknown,
    campaignId: string | undefined,
  ): Promise<Kept> {
    const text = JSON.stringify({ details: this.#details, value });
    const sealed = await sealText(this.#key, text);
    const [row] = await queries.db
      .insert(requestReceipt)
      .values({
        digest: this.#digest,
        campaignId,
        createdAt: this.#services.now(),
        [part]: sealed,
      })
      .onConflictDoUpdate({
        target: requestReceipt.digest,
        set: { [part]: sql`coalesce(${requestReceipt[part]}, ${sealed})` },
      })
      .returning({ sealed: requestReceipt[part] });
    return this.#open(row!.sealed!);
  }

  async #open(sealed: string): Promise<Kept> {
    const { details, value } = JSON.parse(
      await unsealText(this.#key, sealed),
    ) as { details: string; value: unknown };
    return { value, differs: details !== this.#details };
  }
}
