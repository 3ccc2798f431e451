// The prospect being called: who they are, the Call button, the result and their history.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";

import { CALL_TIME_WORDS } from "@field/rules/fundraising/donor-wording";
import { formatPhone } from "@field/rules/platform/format-phone";
import { withDateSlashes } from "@field/rules/platform/typed-date";
import type { Prospect } from "@field/validators/fundraising/call-time";

import {
  Button,
  Card,
  CheckRow,
  Field,
  PillSwitch,
  QueryView,
  Section,
  Text,
  toast,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { dial } from "~/platform/dialer";
import { DonorHistory, DonorSummary, optionsOf } from "../donors";
import type { CallResult } from "./use-call-result";

const OUTCOMES = optionsOf(CALL_TIME_WORDS);

interface ProspectCardProps {
  prospect: Prospect;
  result: CallResult;
  /** Keeps this prospect on screen, whatever a colleague logs meanwhile. */
  onCall: () => void;
}

export function ProspectCard({
  prospect,
  result,
  onCall,
}: ProspectCardProps): ReactElement {
  const query = useQuery(trpc.donors.get.queryOptions({ id: prospect.id }));
  const phone =
    query.data &&
    !query.data.doNotCall &&
    query.data.contactPreference !== "none"
      ? query.data.phone
      : null;
  const call = async (number: string) => {
    onCall();
    if (!(await dial(number)))
      toast("This device cannot place calls. Dial the number by hand.", {
        tone: "error",
      });
  };
  const faultIn = (field: string) =>
    result.fault?.field === field ? result.fault.message : undefined;
  return (
    <>
      <Card>
        <Text variant="heading" level={2} testID="prospect">
          {prospect.name}
        </Text>
        <QueryView query={query}>
          {(donor) => <DonorSummary donor={donor} />}
        </QueryView>
        {phone && (
          <Button
            variant={result.outcome ? "secondary" : "primary"}
            icon="phone"
            label={`Call ${formatPhone(phone)}`}
            onPress={() => call(phone)}
          />
        )}
      </Card>
      <Section label="Result">
        <PillSwitch
          label="Result"
          options={OUTCOMES}
          value={result.outcome}
          onChange={(outcome) => result.change({ outcome })}
        />
        {result.outcome === "pledged" && (
          <Field
            label="Pledge in dollars"
            inputMode="decimal"
            autoFocus={!result.pledge}
            value={result.pledge}
            error={faultIn("pledge")}
            onChangeText={(pledge) => result.change({ pledge })}
            onSubmitEditing={result.save}
          />
        )}
        {result.outcome === "callback" && (
          <Field
            label="Call back on"
            placeholder="MM/DD/YYYY"
            inputMode="numeric"
            value={result.callbackDay}
            error={faultIn("callbackAt")}
            onChangeText={(typed) =>
              result.change({ callbackDay: withDateSlashes(typed) })
            }
            onSubmitEditing={result.save}
          />
        )}
        {prospect.outcome && (
          <CheckRow
            label="Correct the last call"
            hint={`It was logged as ${CALL_TIME_WORDS[prospect.outcome]}. Otherwise this is a new call.`}
            checked={result.corrects !== null}
            onChange={(checked) =>
              result.change({ corrects: checked ? prospect.callId : null })
            }
          />
        )}
      </Section>
      {query.data && <DonorHistory donor={query.data} />}
    </>
  );
}
