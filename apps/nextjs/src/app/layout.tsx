import type { ReactNode } from "react";
import type { Metadata } from "next";

import "@fontsource/albert-sans/latin-400.css";
import "@fontsource/albert-sans/latin-600.css";
import "@fontsource/ibm-plex-serif/latin-700.css";
import "@fontsource/ibm-plex-serif/latin-700-italic.css";
import "./styles.css";

export const metadata: Metadata = {
  title: "Campaign Field",
  robots: { index: false },
};

// Each page carries its request's script nonce, so none can be prerendered.
export const dynamic = "force-dynamic";

export default function RootLayout({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <html lang="en">
      <body className="bg-page text-white antialiased print:bg-white">
        {children}
      </body>
    </html>
  );
}
