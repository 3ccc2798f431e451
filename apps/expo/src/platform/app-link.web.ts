export function appLink(
  route: string,
  params: Record<string, string | undefined>,
): string | null {
  if (!/iPhone|iPad|Android/.test(navigator.userAgent)) return null;
  const query = new URLSearchParams({ server: location.origin });
  for (const [name, value] of Object.entries(params))
    if (value) query.set(name, value);
  return `campaignfield://${route}?${query}`;
}

export function openAppLink(link: string): void {
  location.assign(link);
}

// Android marks a web view. On iOS one lacks Safari's name, as may a page on the home screen, or adds its app's.
export const isInAnotherApp =
  /; wv\)|(iPhone|iPad)(?!.*Safari\/)|FBAV|Instagram|LinkedIn|Snapchat|Twitter|Line\/|WAiOS/.test(
    navigator.userAgent,
  ) && !("standalone" in navigator && navigator.standalone);
