// The member's assignments, or what to do while there are none.
import type { ReactElement } from "react";
import { router } from "expo-router";

import { t } from "@field/rules/platform/translate";

import {
  Card,
  EmptyState,
  ListRow,
  QueryView,
  Section,
  Text,
} from "~/components/ui";
import { useMember } from "~/lib/session";
import { AssignmentCard } from "./AssignmentCard";
import type { Assignment } from "./use-assignments";
import { useAssignments } from "./use-assignments";

const NO_WORK = {
  admin:
    /* i18n */ "Phone banks, turfs and petitions that you assign to yourself appear here.",
  finance:
    /* i18n */ "Calls or doors that an organizer assigns to you appear here.",
};

const doneLast = (a: Assignment, b: Assignment) =>
  Number(a.isComplete ?? false) - Number(b.isComplete ?? false);

export function AssignmentList(): ReactElement {
  const { role } = useMember();
  const query = useAssignments();
  const floors = query.data?.floors ?? [];
  return (
    <Section label={t("Your assignments")}>
      {floors.map(({ id, name }) => (
        <Card key={id} rows>
          <ListRow
            icon="flag"
            title={t("Run the floor: {name}", { name })}
            subtitle={t("You are its captain")}
            onPress={() => router.navigate(`/floor/${id}`)}
          />
        </Card>
      ))}
      <QueryView query={query}>
        {({ assignments }) =>
          assignments.length + floors.length > 0 ? (
            [...assignments]
              .sort(doneLast)
              .map((assignment, place) => (
                <AssignmentCard
                  key={assignment.id}
                  assignment={assignment}
                  isFirst={place === 0}
                />
              ))
          ) : role === "volunteer" ? (
            <EmptyState
              icon="coffee"
              title={t("Nothing assigned yet")}
              message={t(
                "Your organizer can see that you're waiting. Work appears here as soon as it is ready.",
              )}
            />
          ) : (
            <Text tone="muted">{t(NO_WORK[role])}</Text>
          )
        }
      </QueryView>
    </Section>
  );
}
