export const EARLY_FORM_ID = "early-form";

export function buttonsOf(screen: Element): HTMLElement[] {
  return [...screen.querySelectorAll<HTMLElement>("[role=button]")];
}

export function fieldOf(screen: Element): HTMLInputElement {
  return screen.querySelector("input")!;
}

/** The first button after the field. */
export function submitOf(screen: Element): HTMLElement {
  return buttonsOf(screen).find(
    (button) =>
      fieldOf(screen).compareDocumentPosition(button) &
      Node.DOCUMENT_POSITION_FOLLOWING,
  )!;
}
