// The SDK is 10 MB of code, so `plaid.ts` loads this module only when a bank is in use.
import { Configuration, PlaidApi } from "plaid";

import type { Settings } from "@field/env";

export function plaidApi({
  PLAID_URL,
  PLAID_CLIENT_ID,
  PLAID_SECRET,
}: Settings): PlaidApi {
  return new PlaidApi(
    new Configuration({
      basePath: PLAID_URL,
      baseOptions: {
        headers: {
          "PLAID-CLIENT-ID": PLAID_CLIENT_ID,
          "PLAID-SECRET": PLAID_SECRET,
          "Plaid-Version": "2020-09-14",
        },
        maxContentLength: 20 * 2 ** 20,
        maxRedirects: 0,
      },
    }),
  );
}
