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
