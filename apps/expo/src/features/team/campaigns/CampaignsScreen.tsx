import type { ReactElement } from "react";
import { useState } from "react";

import { t } from "@field/rules/platform/translate";

import { Button, Row, Screen } from "~/components/ui";
import { useLanguage } from "~/lib/language";
import { useSession } from "~/lib/session";
import { signOut } from "../auth";
import { AccountGate } from "../auth/AccountGate";
import { deleteAccount } from "../me";
import { CampaignChoices } from "./CampaignChoices";
import { CreateCampaignForm } from "./CreateCampaignForm";
import { Departures } from "./Departures";

export function CampaignsScreen(): ReactElement {
  useLanguage();
  const { account, member } = useSession();
  const [isCreating, setCreating] = useState(false);
  return (
    <AccountGate>
      {isCreating ? (
        <Screen
          back={() => setCreating(false)}
          title={t("New campaign")}
          emphasis="campaign"
          width="narrow"
        >
          <CreateCampaignForm />
        </Screen>
      ) : (
        <Screen
          back={member !== null}
          title={t("Your campaigns")}
          emphasis="campaigns"
          subtitle={account?.email ?? undefined}
          width="narrow"
        >
          <Departures />
          {account && (
            <CampaignChoices
              account={account}
              onCreate={() => setCreating(true)}
            />
          )}
          {/* With no campaign there is no Profile to find these in. */}
          {!member && (
            <Row spread wrap>
              <Button
                label={t("Sign out")}
                variant="link"
                compact
                onPress={signOut}
              />
              <Button
                label={t("Delete my account")}
                variant="link"
                compact
                onPress={deleteAccount}
              />
            </Row>
          )}
        </Screen>
      )}
    </AccountGate>
  );
}
