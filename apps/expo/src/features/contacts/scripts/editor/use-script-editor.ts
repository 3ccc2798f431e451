import { useState } from "react";
import { useMutation } from "@tanstack/react-query";

import type { ScriptProblem } from "@field/validators/contacts/script-problems";
import { scriptProblems } from "@field/validators/contacts/script-problems";
import type {
  ScriptContent,
  ScriptVersion,
} from "@field/validators/contacts/scripts";

import { confirm, goBack, toast } from "~/components/ui";
import { api, errorMessage, errorStatus, queryClient, trpc } from "~/lib/api";
import { deviceStore } from "~/lib/device-store";
import type { ScriptDraft } from "./script-draft";
import { toContent, toDraft } from "./script-draft";

interface Edit {
  draft: ScriptDraft;
  baseVersionId?: string;
}

interface ScriptEditorState {
  /** Null until a new script has a starting point. */
  draft: ScriptDraft | null;
  /** The draft was left unsaved on an earlier visit. */
  isRestored: boolean;
  problems: ScriptProblem[];
  failure: string | null;
  isSaving: boolean;
  change: (draft: ScriptDraft) => void;
  discard: () => void;
  save: () => void;
  remove: () => Promise<void>;
}

async function saveScript(
  content: ScriptContent,
  id?: string,
  baseVersionId?: string,
): Promise<unknown> {
  if (!id) return api.scripts.create.mutate(content);
  try {
    return await api.scripts.update.mutate({ ...content, id, baseVersionId });
  } catch (error) {
    const isOverruled =
      errorStatus(error) === 409 &&
      (await confirm({
        title: "Replace their version?",
        message: errorMessage(error),
        confirmLabel: "Save mine",
      }));
    if (!isOverruled) throw error;
    return saveScript(content, id);
  }
}

/** The editor's state. Every change is kept on the device, so leaving or reloading loses nothing. */
export function useScriptEditor(saved?: ScriptVersion): ScriptEditorState {
  const storeKey = `script-draft ${saved?.id ?? "new"}`;
  const untouched = () =>
    saved ? { draft: toDraft(saved), baseVersionId: saved.versionId } : null;
  const [restored, setRestored] = useState(() =>
    deviceStore.get<Edit>(storeKey),
  );
  const [edit, setEdit] = useState<Edit | null>(() => restored ?? untouched());
  const [hasTried, setTried] = useState(false);
  const content = edit && toContent(edit.draft);
  const problems = content ? scriptProblems(content) : [];

  const request = useMutation({
    mutationFn: ({ send }: { send: () => Promise<unknown>; done: string }) =>
      send(),
    onSuccess: (_, { done }) => {
      deviceStore.remove(storeKey);
      void queryClient.invalidateQueries(trpc.scripts.pathFilter());
      toast(done);
      goBack("/scripts");
    },
  });

  return {
    draft: edit?.draft ?? null,
    isRestored: restored !== null,
    problems: hasTried ? problems : [],
    failure: request.error && errorMessage(request.error),
    isSaving: request.isPending,
    change(draft) {
      setEdit({ ...edit, draft });
      deviceStore.set(storeKey, { ...edit, draft });
    },
    discard() {
      deviceStore.remove(storeKey);
      setRestored(null);
      setEdit(untouched());
    },
    save() {
      setTried(true);
      if (content && problems.length === 0)
        request.mutate({
          send: () => saveScript(content, saved?.id, edit.baseVersionId),
          done: "Script saved",
        });
    },
    async remove() {
      if (!saved) return;
      const isSure = await confirm({
        title: `Delete “${saved.title}”?`,
        message:
          "Phone banks and turfs that use it keep it, and so do past answers. It can no longer be edited.",
        confirmLabel: "Delete",
        danger: true,
      });
      if (isSure)
        request.mutate({
          send: () => api.scripts.remove.mutate({ id: saved.id }),
          done: "Script deleted",
        });
    },
  };
}
