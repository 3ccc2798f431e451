// A mobile number or email for organizers: asked for once after a sitting, and kept in Profile.
import type { ReactElement } from "react";
import { useEffect, useState } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import { formatPhone } from "@field/rules/platform/format-phone";
import { t } from "@field/rules/platform/translate";
import type { ContactDetails } from "@field/validators/team/accounts";

import {
  Banner,
  Button,
  Card,
  Field,
  Section,
  SectionLabel,
  Text,
  toast,
} from "~/components/ui";
import { api, fieldFault, trpc } from "~/lib/api";
import { useMember } from "~/lib/session";

const IN_ORDER = { scope: { id: "contact details" } };

/** Read afresh for each screen, and never again under what is being typed. */
function useContactDetails(): ContactDetails | undefined {
  return useQuery(
    trpc.me.contact.queryOptions(undefined, { staleTime: "static", gcTime: 0 }),
  ).data;
}

function ContactForm({
  saved,
  onSaved,
}: {
  saved: ContactDetails;
  onSaved?: () => void;
}): ReactElement {
  const [mobile, setMobile] = useState(formatPhone(saved.mobile ?? ""));
  const [email, setEmail] = useState(saved.email ?? "");
  const saving = useMutation(
    trpc.me.setContact.mutationOptions({
      ...IN_ORDER,
      onSuccess: () => {
        toast(t("Contact details saved"));
        onSaved?.();
      },
    }),
  );
  const fault = saving.error && fieldFault(saving.error);
  const save = () => saving.mutate({ mobile, email });
  // For whoever types and then leaves without the button.
  const keep = useMutation(trpc.me.setContact.mutationOptions(IN_ORDER)).mutate;
  return (
    <>
      <Text variant="small" tone="muted">
        {t(
          "Optional. Only organizers see these, to remind you and ask you back.",
        )}
      </Text>
      <Field
        label={t("Mobile number")}
        inputMode="tel"
        autoComplete="tel"
        maxLength={40}
        value={mobile}
        error={fault?.field === "mobile" ? fault.message : null}
        onChangeText={setMobile}
        onBlur={() => mobile && keep({ mobile })}
        onSubmitEditing={save}
      />
      <Field
        label={t("Email for reminders")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        value={email}
        error={fault?.field === "email" ? fault.message : null}
        onChangeText={setEmail}
        onBlur={() => email && keep({ email })}
        onSubmitEditing={save}
      />
      {fault && !fault.field && <Banner tone="error" message={fault.message} />}
      <Button
        label={t("Keep my details")}
        variant="secondary"
        compact
        busy={saving.isPending}
        onPress={save}
      />
    </>
  );
}

export function ContactOffer(): ReactElement | null {
  const { role } = useMember();
  const saved = useContactDetails();
  const [isAnswered, setAnswered] = useState(false);
  const declining = useMutation(
    trpc.me.setContact.mutationOptions({
      ...IN_ORDER,
      onSettled: () => setAnswered(true),
    }),
  );
  const isDue = role !== "admin" && saved?.asked === false;
  useEffect(() => {
    // If this is lost, they are only asked once more.
    if (isDue) api.me.setContact.mutate({}).catch(() => undefined);
  }, [isDue]);
  if (!isDue || isAnswered) return null;
  return (
    <Card aria-label={t("Stay in touch")}>
      <SectionLabel>{t("Stay in touch")}</SectionLabel>
      <ContactForm saved={saved} onSaved={() => setAnswered(true)} />
      <Button
        label={t("No thanks")}
        variant="link"
        compact
        busy={declining.isPending}
        onPress={() => declining.mutate({ mobile: "", email: "" })}
      />
    </Card>
  );
}

export function ContactSection(): ReactElement | null {
  const saved = useContactDetails();
  if (!saved) return null;
  return (
    <Section label={t("Stay in touch")}>
      <ContactForm saved={saved} />
    </Section>
  );
}
