/**
 * MapLibre takes every mouse press for the start of a drag, and redraws the whole map when it ends.
 * Passing a press on only once the mouse moves spares a click that redraw.
 */
export function startDragsLate(container: HTMLElement): void {
  const holdBack = (press: MouseEvent) => {
    if (!press.isTrusted || press.button !== 0) return;
    press.stopPropagation();
    const passOn = () =>
      press.target?.dispatchEvent(new MouseEvent("mousedown", press));
    addEventListener("mousemove", passOn, { capture: true, once: true });
    addEventListener(
      "mouseup",
      () => removeEventListener("mousemove", passOn, true),
      { once: true },
    );
  };
  container.addEventListener("mousedown", holdBack, true);
}
