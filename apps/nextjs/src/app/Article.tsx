// A public page that is only words.
import type { ReactNode } from "react";

export function Article({
  title,
  language,
  children,
}: {
  title: string;
  language?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <main lang={language} className="mx-auto max-w-xl px-6 py-16">
      <h1 className="font-serif text-3xl font-bold">{title}</h1>
      <div className="text-muted [&_a]:text-link mt-4 space-y-4 text-lg [&_a]:underline [&_h2]:pt-4 [&_h2]:font-serif [&_h2]:text-xl [&_h2]:font-bold [&_h2]:text-white [&_ol]:list-decimal [&_ol]:pl-6 [&_ul]:list-disc [&_ul]:space-y-2 [&_ul]:pl-6">
        {children}
      </div>
    </main>
  );
}
