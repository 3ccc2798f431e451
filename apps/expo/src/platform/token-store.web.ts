const KEY = "field.token";

// When another tab signs in or out, this one must not carry on as the old user.
addEventListener("storage", (event) => {
  if (event.key === KEY) location.reload();
});

export function readToken(): string | null {
  return localStorage.getItem(KEY);
}

export function writeToken(token: string | null): void {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
}
