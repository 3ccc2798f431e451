import type { ReactNode } from "react";

export default function NotFound(): ReactNode {
  return (
    <main className="mx-auto max-w-md px-6 py-24">
      <h1 className="font-serif text-3xl font-bold">Nothing is here</h1>
      <p className="text-muted mt-4">
        Check the link, or{" "}
        <a className="text-link underline" href="/app/">
          open Campaign Field
        </a>
        .
      </p>
    </main>
  );
}
