// The member's photo and name, and the ways to change them.
import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";
import { ROLE_WORDS } from "@field/rules/team/roles";
import { NAME_MAX_LENGTH } from "@field/validators/team/account-options";

import {
  Avatar,
  Button,
  Card,
  Column,
  promptName,
  Row,
  Text,
} from "~/components/ui";
import { refreshAccount } from "~/lib/account";
import { api } from "~/lib/api";
import { useMember } from "~/lib/session";
import { uploadFile } from "~/lib/upload-file";
import { chooseAvatarPhoto } from "~/platform/photo";
import { useProfileChange } from "./use-profile-change";

async function choosePhoto(): Promise<void> {
  const photo = await chooseAvatarPhoto();
  if (photo) await uploadFile("/me/photo", photo);
}

export function IdentityCard(): ReactElement {
  const { displayName, photoUrl, role, campaignName } = useMember();
  const setPhoto = useProfileChange(choosePhoto);
  const removePhoto = useProfileChange(() => api.me.removePhoto.mutate());
  const rename = () =>
    promptName({
      title: t("Your name"),
      initial: displayName,
      maxLength: NAME_MAX_LENGTH,
      save: (name) =>
        api.me.update.mutate({ displayName: name }).then(refreshAccount),
    });
  return (
    <Card>
      <Row gap="md">
        <Avatar name={displayName} photoUrl={photoUrl} size={72} />
        <Column fill gap="none">
          <Text variant="heading">{displayName}</Text>
          <Text variant="small" tone="muted">
            {t(ROLE_WORDS[role])} · {campaignName}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        <Button
          label={t("Edit name")}
          icon="edit-2"
          variant="secondary"
          compact
          onPress={rename}
        />
        <Button
          label={photoUrl ? t("Change photo") : t("Add photo")}
          icon="camera"
          variant="secondary"
          compact
          busy={setPhoto.isPending}
          onPress={() => setPhoto.mutate()}
        />
        {photoUrl && (
          <Button
            label={t("Remove photo")}
            variant="link"
            compact
            busy={removePhoto.isPending}
            onPress={() => removePhoto.mutate()}
          />
        )}
      </Row>
    </Card>
  );
}
