import type { Queries } from "@field/db";

import { found } from "../../platform/errors";

export interface Account {
  name: string;
  email: string | null;
  /** Has no way to sign in again: no email, Apple or Google. */
  codeOnly: boolean;
}

export async function describeAccount(
  queries: Queries,
  userId: string,
): Promise<Account> {
  const [account] = await queries.prepared<Account>(
    `select name, case when email_verified then email end as email, is_anonymous as "codeOnly" from auth_user where id = $1`,
    [userId],
  );
  return found(account, "account");
}
