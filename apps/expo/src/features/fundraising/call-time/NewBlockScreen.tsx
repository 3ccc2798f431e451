// Makes a call block from a donor search or a saved list.
import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import type { DonorFilters } from "@field/validators/fundraising/donors";

import {
  Banner,
  Button,
  Column,
  Field,
  PillSwitch,
  Row,
  Screen,
  Section,
  Select,
} from "~/components/ui";
import { fieldFault, trpc } from "~/lib/api";
import { DonorSearchFields, optionsOf, refreshDonors } from "../donors";
import { currentStep, dayOptions, timeOn, timeOptions } from "./block-times";
import { ListPicker } from "./ListPicker";

const SOURCES = optionsOf({ search: "Donor search", list: "Saved list" });
const LENGTH_MINUTES = { shortest: 30, usual: 120, longest: 12 * 60 };

export function NewBlockScreen(): ReactElement {
  const { listId: givenListId, ...givenSearch } = useLocalSearchParams<
    { listId?: string } & Pick<DonorFilters, keyof DonorFilters>
  >();
  const [source, setSource] = useState<"search" | "list">(
    givenListId ? "list" : "search",
  );
  const [search, setSearch] = useState<DonorFilters>(givenSearch);
  const [listId, setListId] = useState(givenListId);
  const [size, setSize] = useState("50");
  const [today] = useState(() => new Date());
  const [day, setDay] = useState(0);
  const [start, setStart] = useState(currentStep(today));
  const [length, setLength] = useState(LENGTH_MINUTES.usual);

  const create = useMutation(
    trpc.callTime.create.mutationOptions({
      onSuccess: ({ id }) => {
        router.replace(`/call-time/${id}`);
        return refreshDonors();
      },
    }),
  );
  const fault = create.error && fieldFault(create.error);
  const from = source === "search" ? { search } : listId && { listId };
  const at = (minutes: number) => timeOn(today, day, minutes).toISOString();
  const submit = () =>
    from &&
    create.mutate({
      from,
      size: Number(size),
      start: at(start),
      end: at(start + length),
    });

  return (
    <Screen
      back="/call-time"
      title="New call block"
      emphasis="block"
      footer={
        <>
          {fault && fault.field !== "size" && (
            <Banner tone="error" message={fault.message} />
          )}
          <Button
            label="Create block"
            disabled={!from}
            busy={create.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Section label="Prospects">
        <PillSwitch
          label="Prospects come from"
          options={SOURCES}
          value={source}
          onChange={setSource}
        />
        {source === "search" ? (
          <DonorSearchFields filters={search} onChange={setSearch} />
        ) : (
          <ListPicker value={listId} onChange={setListId} />
        )}
        <Field
          label="How many, at most"
          hint="People never called come first, then the largest donors. Do-not-call numbers and donors who want no contact are left out."
          inputMode="numeric"
          maxLength={3}
          value={size}
          error={fault?.field === "size" ? fault.message : undefined}
          onChangeText={setSize}
        />
      </Section>
      <Section label="When">
        <Select
          label="Day"
          options={dayOptions(today)}
          value={day}
          onChange={setDay}
        />
        <Row>
          <Column fill>
            <Select
              label="Start"
              options={timeOptions()}
              value={start}
              onChange={setStart}
            />
          </Column>
          <Column fill>
            <Select
              label="End"
              options={timeOptions(
                start + LENGTH_MINUTES.shortest,
                start + LENGTH_MINUTES.longest,
              )}
              value={start + length}
              onChange={(end) => setLength(end - start)}
            />
          </Column>
        </Row>
      </Section>
    </Screen>
  );
}
