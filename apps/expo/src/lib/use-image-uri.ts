import { skipToken, useQuery } from "@tanstack/react-query";

import { t } from "@field/rules/platform/translate";

import { rest } from "./api";

async function fetchDataUrl(path: string): Promise<string> {
  const { data } = await rest.get<Blob>(path, { responseType: "blob" });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () =>
      reject(new Error(t("The picture could not be read.")));
    reader.readAsDataURL(data);
  });
}

/** A picture on the server as a data URL, because a browser's `<img>` cannot send the token. */
export function useImageUri(
  path: string | null | undefined,
): string | undefined {
  return useQuery({
    queryKey: ["image", path],
    queryFn: path ? () => fetchDataUrl(path) : skipToken,
    staleTime: Infinity,
  }).data;
}
