import { t } from "@field/rules/platform/translate";

import { pickFile } from "./files";
import type { PickedFile } from "./twin-types";

const SIZE = 320;

/** Cropped square and shrunk, which also drops the place where it was taken. */
export async function chooseAvatarPhoto(): Promise<PickedFile | null> {
  const file = await pickFile(["image/*"]);
  if (!file) return null;
  const image = await createImageBitmap(file.part).catch(() => {
    throw new Error(
      t("That file is not a picture. Choose a JPEG, PNG or WebP."),
    );
  });
  const side = Math.min(image.width, image.height);
  const canvas = Object.assign(document.createElement("canvas"), {
    width: SIZE,
    height: SIZE,
  });
  const drawing = canvas.getContext("2d")!;
  // JPEG has no transparency, and would make it black.
  drawing.fillStyle = "white";
  drawing.fillRect(0, 0, SIZE, SIZE);
  drawing.drawImage(
    image,
    (image.width - side) / 2,
    (image.height - side) / 2,
    side,
    side,
    0,
    0,
    SIZE,
    SIZE,
  );
  const part = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, "image/jpeg"),
  );
  return part && { name: "photo.jpg", part };
}
