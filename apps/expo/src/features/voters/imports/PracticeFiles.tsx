// The sample town's files, to download and import again.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";

import { DownloadButton } from "~/components/DownloadButton";
import { Card, QueryView, Row, Section, Text } from "~/components/ui";
import { trpc } from "~/lib/api";

export function PracticeFiles(): ReactElement {
  const list = useQuery(trpc.sample.files.queryOptions());
  return (
    <Section label="Practice files">
      <Card>
        <Text tone="muted">
          The sample town's invented voters and its streets, to try an import
          with. Boundaries are added on the map.
        </Text>
        <QueryView query={list}>
          {({ files }) => (
            <Row wrap>
              {files.map(({ label, name, path }) => (
                <DownloadButton
                  key={path}
                  label={label}
                  path={path}
                  fileName={name}
                />
              ))}
            </Row>
          )}
        </QueryView>
      </Card>
    </Section>
  );
}
