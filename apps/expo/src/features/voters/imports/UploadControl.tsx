// The button that picks a file, which becomes a progress bar while the file is sent.
import type { ComponentProps, ReactElement } from "react";

import {
  Banner,
  Button,
  Column,
  ProgressBar,
  Row,
  Text,
} from "~/components/ui";
import type { Upload } from "./use-upload";

interface UploadControlProps extends Pick<
  ComponentProps<typeof Button>,
  "label" | "variant"
> {
  upload: Upload;
}

export function UploadControl({
  upload,
  ...button
}: UploadControlProps): ReactElement {
  const { sending, error } = upload;
  if (!sending) {
    return (
      <Column gap="sm">
        {error ? <Banner tone="error" message={error} /> : null}
        <Button {...button} icon="upload" onPress={upload.pick} />
      </Column>
    );
  }
  const isSent = sending.share >= 1;
  return (
    <Column gap="sm">
      <Row spread>
        <Column fill>
          <Text numberOfLines={1}>
            {isSent ? "Reading" : "Uploading"} {sending.name}…
          </Text>
        </Column>
        {!isSent && (
          <Button
            compact
            variant="link"
            label="Cancel"
            onPress={upload.cancel}
          />
        )}
      </Row>
      <ProgressBar
        label="Upload"
        value={Math.round(sending.share * 100)}
        total={100}
      />
    </Column>
  );
}
