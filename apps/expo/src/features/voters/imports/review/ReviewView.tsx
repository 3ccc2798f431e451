// The proposed mapping, the file's questions and five rows as they will be read, for the admin to confirm.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { answering, answerTo } from "@field/rules/voters/import-answers";

import {
  Banner,
  Button,
  QueryView,
  Screen,
  Text,
  Toggle,
  TwoPane,
} from "~/components/ui";
import { errorMessage, queryClient, trpc } from "~/lib/api";
import { BallotElection } from "./BallotElection";
import { ElectionChoice } from "./ElectionChoice";
import { Forecast } from "./Forecast";
import { KeepOnlyChoice } from "./KeepOnlyChoice";
import { KeptColumns } from "./KeptColumns";
import { MappingList } from "./MappingList";
import { PreviewTable } from "./PreviewTable";
import { QuestionCard } from "./QuestionCard";
import { useReview } from "./use-review";

const KIND_NOTES = {
  ballots:
    "This is a ballot file. It changes only the ballots of voters that you already have.",
  update:
    "This file updates voters that you already have, by their id. It adds nobody.",
  history:
    "This file has a row for each vote. It sets the vote history of voters that you already have.",
};

export function ReviewView({
  id,
  name,
}: {
  id: string;
  name: string;
}): ReactElement {
  const { query, isStale, map, choose, keep } = useReview(id);
  const review = query.data;
  const run = useMutation(
    trpc.imports.run.mutationOptions({
      onSuccess: () => {
        void queryClient.invalidateQueries(trpc.imports.list.pathFilter());
        return queryClient.invalidateQueries(trpc.imports.get.pathFilter());
      },
    }),
  );
  const discard = useMutation(
    trpc.imports.cancel.mutationOptions({
      onSuccess: () => {
        void queryClient.invalidateQueries(trpc.imports.list.pathFilter());
        router.dismissTo("/import");
      },
    }),
  );
  const isUnanswered = review?.questions.some(
    (question) => !answerTo(question, review.choices),
  );
  const obstacle =
    review?.problem ??
    (isUnanswered ? "Answer each question at the top to go on." : null);
  const failure = run.error ?? discard.error;

  return (
    <Screen
      back
      width="wide"
      title="Check the columns"
      emphasis="columns"
      subtitle={review?.layout ? `${name} · ${review.layout} layout` : name}
      footer={
        review && (
          <>
            {failure && <Banner tone="error" message={errorMessage(failure)} />}
            {obstacle ? (
              <Text variant="small" tone="caution" center>
                {obstacle}
              </Text>
            ) : null}
            <Button
              label="Import"
              disabled={Boolean(obstacle) || isStale}
              busy={run.isPending}
              onPress={() =>
                run.mutate({
                  id,
                  mapping: review.mapping,
                  choices: review.choices,
                })
              }
            />
          </>
        )
      }
    >
      <QueryView query={query}>
        {(review) => (
          <>
            {review.warnings.map((warning) => (
              <Banner key={warning} tone="caution" message={warning} />
            ))}
            {review.kind !== "voters" && !review.problem && (
              <Banner message={KIND_NOTES[review.kind]} />
            )}
            {review.kind === "update" && !review.problem && (
              <Toggle
                label="Everyone in this file has already voted"
                value={review.choices.everyoneVoted ?? false}
                onChange={(everyoneVoted) => choose({ everyoneVoted })}
              />
            )}
            {review.election && (
              <BallotElection
                election={review.election}
                onChoose={(electionId) => choose({ electionId })}
              />
            )}
            {review.questions.map((question) => (
              <QuestionCard
                key={question.text}
                question={question}
                answer={answerTo(question, review.choices)}
                onAnswer={(answer) =>
                  choose(answering(question, answer, review.choices))
                }
              />
            ))}
            {review.kind !== "history" && !obstacle && (
              <Forecast
                review={review}
                onAddDeleted={(addDeleted) => choose({ addDeleted })}
              />
            )}
            <PreviewTable rows={review.preview} />
            <TwoPane
              left={<MappingList review={review} onMap={map} />}
              right={
                <>
                  <KeptColumns review={review} onKeep={keep} />
                  {review.elections.length > 0 && (
                    <ElectionChoice
                      offered={review.elections}
                      chosen={review.choices.elections ?? []}
                      onChange={(elections) => choose({ elections })}
                    />
                  )}
                  <KeepOnlyChoice
                    review={review}
                    onChange={(keepOnly) => choose({ keepOnly })}
                  />
                  <Button
                    variant="link"
                    label="Discard this file"
                    busy={discard.isPending}
                    onPress={() => discard.mutate({ id })}
                  />
                </>
              }
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
