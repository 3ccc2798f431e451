import { randomUUID } from "node:crypto";

import { secretHash } from "@field/auth";
import { insertVoters } from "@field/db";
import type { InsertedVoter, NewVoter } from "@field/db";
import { savedList } from "@field/db/schema/map/lists";
import { session, user } from "@field/db/schema/team/accounts";
import { campaign } from "@field/db/schema/team/campaigns";
import type { Role } from "@field/validators/platform/enums";

import { transactIn } from "../platform/services";
import type { Transact } from "../platform/services";
import { admitMember } from "../team/members/admit-member";
import { callerFor } from "./caller";
import type { Caller } from "./caller";
import { inventVoter } from "./invent-voter";
import { testServer } from "./test-server";
import type { TestServer } from "./test-server";

export interface TestMember extends Caller {
  token: string;
  userId: string;
  memberId: string;
}

export interface TestCampaign {
  id: string;
  server: TestServer;
  admin: TestMember;
  transact: Transact;
  addMember: (role?: Role, displayName?: string) => Promise<TestMember>;
  /** Takes a count, or the fields that matter to the test; the rest are invented. */
  addVoters: (voters: number | Partial<NewVoter>[]) => Promise<InsertedVoter[]>;
  /** Saves a list of exactly these voters, and returns its id. */
  addList: (voters: { ordinal: number }[], name?: string) => Promise<string>;
}

/** A signed-in user with no campaign. */
export async function newUser({
  services,
}: TestServer): Promise<{ userId: string; token: string }> {
  const [userId, token] = [randomUUID(), randomUUID()];
  const { db } = services.database;
  await db.insert(user).values({
    id: userId,
    name: "",
    email: `${userId}@example.test`,
    emailVerified: true,
  });
  await db.insert(session).values({
    id: randomUUID(),
    userId,
    tokenHash: secretHash(token),
    expiresAt: new Date("2100-01-01"),
  });
  return { userId, token };
}

/** An empty campaign with an admin, on the shared test server unless another is given. */
export async function newCampaign(
  onServer?: TestServer,
): Promise<TestCampaign> {
  const server = onServer ?? (await testServer());
  const id = randomUUID();
  const transact = transactIn(server.services, id);
  await transact(({ db, now }) =>
    db.insert(campaign).values({
      campaignId: id,
      name: "Example for Council",
      level: "local",
      state: "FL",
      createdAt: now,
    }),
  );
  const addMember = async (
    role: Role = "volunteer",
    displayName = `Test ${role}`,
  ): Promise<TestMember> => {
    const { userId, token } = await newUser(server);
    const memberId = await transact((scope) =>
      admitMember(scope, { userId, role, displayName }),
    );
    return { ...callerFor(server, token, id), token, userId, memberId };
  };
  const admin = await addMember("admin");
  let invented = 0;
  return {
    id,
    server,
    admin,
    transact,
    addMember,
    addVoters: (voters) => {
      const given =
        typeof voters === "number"
          ? Array.from({ length: voters }, () => ({}))
          : voters;
      return transact((scope) =>
        insertVoters(
          scope,
          given.map((fields) => inventVoter(invented++, fields)),
        ),
      );
    },
    addList: async (voters, name = "Test list") => {
      const list = {
        campaignId: id,
        id: randomUUID(),
        name,
        count: voters.length,
        createdBy: admin.memberId,
      };
      const voterOrdinals = voters
        .map(({ ordinal }) => ordinal)
        .sort((a, b) => a - b);
      await transact(({ db, now }) =>
        db.insert(savedList).values({ ...list, voterOrdinals, createdAt: now }),
      );
      return list.id;
    },
  };
}
