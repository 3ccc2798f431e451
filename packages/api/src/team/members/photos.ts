import { randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";
import { fileTypeFromBuffer } from "file-type";

import type { CampaignScope } from "@field/db";
import { memberPhoto } from "@field/db/schema/team/campaigns";

import type { RawReply } from "../../platform/context";
import { found, refuse } from "../../platform/errors";
import type { Transact } from "../../platform/services";

const PHOTO_TYPES = ["image/jpeg", "image/png", "image/webp"];

/** Stores a member's photo and returns its id. The type is read from the bytes, whatever the upload claims. */
export async function savePhoto(
  transact: Transact,
  memberId: string,
  content: Buffer,
): Promise<string> {
  const type = (await fileTypeFromBuffer(content).catch(() => undefined))?.mime;
  if (!type || !PHOTO_TYPES.includes(type))
    throw refuse("BAD_REQUEST", /* i18n */ "Choose a JPEG, PNG or WebP photo.");
  const photo = { id: randomUUID(), type, content };
  await transact(({ db, campaignId }) =>
    db
      .insert(memberPhoto)
      .values({ ...photo, campaignId, memberId })
      .onConflictDoUpdate({
        target: [memberPhoto.campaignId, memberPhoto.memberId],
        set: photo,
      }),
  );
  return photo.id;
}

export async function photoReply(
  { db, campaignId }: CampaignScope,
  id: string,
): Promise<RawReply> {
  const [row] = await db
    .select()
    .from(memberPhoto)
    .where(and(eq(memberPhoto.campaignId, campaignId), eq(memberPhoto.id, id)));
  const { type, content } = found(row, "photo");
  return {
    headers: {
      "content-type": type,
      "x-content-type-options": "nosniff",
      "cache-control": "private, max-age=31536000, immutable",
    },
    body: [content],
  };
}

/** The random id is the permission, since a browser's image requests carry no token. It changes with the photo. */
export function photoPath(
  campaignId: string,
  photoId: string | null,
): string | null {
  return photoId && `/photos/${campaignId}/${photoId}`;
}

export async function deletePhoto(
  { db, campaignId }: CampaignScope,
  memberId: string,
): Promise<void> {
  await db
    .delete(memberPhoto)
    .where(
      and(
        eq(memberPhoto.campaignId, campaignId),
        eq(memberPhoto.memberId, memberId),
      ),
    );
}
