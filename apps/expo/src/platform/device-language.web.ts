export function deviceLanguages(): readonly string[] {
  return navigator.languages;
}

export function announceLanguage(language: string): void {
  document.documentElement.lang = language;
}
