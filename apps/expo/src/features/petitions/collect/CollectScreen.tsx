// Takes one signature after another, and shows at once whether each counts.
import type { ReactElement } from "react";
import { useRef, useState } from "react";
import type { ScrollView, View } from "react-native";
import { useMutation } from "@tanstack/react-query";
import { Stack, useLocalSearchParams } from "expo-router";

import { MINUTE_MS } from "@field/rules/platform/durations";
import { t } from "@field/rules/platform/translate";
import { readTypedDate } from "@field/rules/platform/typed-date";

import { Banner, Button, goBack, Screen } from "~/components/ui";
import { saveCapture } from "~/features/platform/outbox";
import { errorMessage } from "~/lib/api";
import { mayDiscard } from "~/lib/may-discard";
import { newId } from "~/lib/new-id";
import { useKeptDraft } from "~/lib/use-kept-draft";
import { drawingToPng } from "~/platform/drawing-to-png";
import { NotAFiling } from "../NotAFiling";
import { PetitionProgress } from "../PetitionProgress";
import { EarlierSignatures } from "./EarlierSignatures";
import { PAD, SignaturePad } from "./SignaturePad";
import { BLANK_SIGNER, signerErrors } from "./signer-draft";
import type { SignerDraft } from "./signer-draft";
import { SignerFields } from "./SignerFields";
import { useDrive } from "./use-drive";
import { Verdict } from "./Verdict";

/** The device passes from signer to signer, so an abandoned form does not come back after this long. */
const SIGNER_KEPT_MS = 10 * MINUTE_MS;

export function CollectScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { standing, refusal, captures } = useDrive(id);
  const typed = useKeptDraft(
    `signer-draft ${id}`,
    BLANK_SIGNER,
    SIGNER_KEPT_MS,
  );
  // The drawing is never kept, so that nobody else can submit it.
  const [ink, setInk] = useState("");
  const draft = { ...typed.draft, ink };
  const [wasTried, setTried] = useState(false);
  const [isDrawing, setDrawing] = useState(false);
  const page = useRef<ScrollView>(null);
  const paper = useRef<View>(null);
  const edit = (change: Partial<SignerDraft>) =>
    typed.setDraft({ ...typed.draft, ...change });
  const errors = wasTried ? signerErrors(draft) : {};
  const isStarted = Object.values(draft).some(Boolean);
  const latest = captures.at(-1);

  const save = useMutation({
    mutationFn: async ({ name, address, dob }: SignerDraft) =>
      saveCapture("signature", {
        id: newId(),
        petitionId: id,
        name: name.trim(),
        address: address.trim(),
        dob: readTypedDate(dob)!,
        signatureImage: await drawingToPng(
          { ...PAD, path: ink },
          paper.current!,
        ),
        capturedAt: new Date().toISOString(),
      }),
    onSuccess: () => {
      typed.forget();
      setInk("");
      setTried(false);
      page.current?.scrollTo({ y: 0, animated: false });
    },
  });
  const submit = () => {
    setTried(true);
    if (!Object.keys(signerErrors(draft)).length) save.mutate(draft);
  };
  const leave = async () => {
    if (!(await mayDiscard(isStarted))) return;
    typed.forget();
    goBack();
  };
  const showsForm = !refusal || isStarted;

  return (
    <Screen
      compact
      width="narrow"
      title={standing?.title ?? t("Collect signatures")}
      back={leave}
      scrollRef={page}
      isHeldStill={isDrawing}
      footer={
        showsForm && (
          <>
            {save.error && (
              <Banner tone="error" message={errorMessage(save.error)} />
            )}
            <Button
              label={t("Add signature")}
              busy={save.isPending}
              onPress={submit}
            />
          </>
        )
      }
    >
      {/* A stroke to the right must not be taken for a swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {refusal ? (
        <Banner tone="error" message={refusal} />
      ) : (
        standing && <PetitionProgress {...standing} />
      )}
      {latest && <Verdict {...latest} />}
      {showsForm && (
        <>
          <SignerFields draft={draft} errors={errors} onChange={edit} />
          <SignaturePad
            ref={paper}
            ink={ink}
            error={errors.ink}
            onInk={(added) => setInk((before) => before + added)}
            onClear={() => setInk("")}
            onTouching={setDrawing}
          />
        </>
      )}
      <NotAFiling />
      <EarlierSignatures captures={captures.slice(0, -1)} />
    </Screen>
  );
}
