let frame: HTMLIFrameElement | undefined;

export async function printPage(html: string): Promise<void> {
  frame?.remove();
  const page = Object.assign(document.createElement("iframe"), {
    srcdoc: html,
  });
  frame = page;
  // Firefox prints nothing from a frame that is not laid out.
  page.style.cssText =
    "position: fixed; width: 0; height: 0; visibility: hidden";
  await new Promise((loaded) => {
    page.onload = loaded;
    document.body.append(page);
  });
  // The page names voters, so it goes afterwards, though not while a print preview may still read it.
  page.contentWindow!.onafterprint = () =>
    setTimeout(() => page.remove(), 60_000);
  page.contentWindow!.print();
}
