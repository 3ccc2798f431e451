import type { ReactNode } from "react";
import type { Metadata } from "next";

import { Policy } from "../Policy";

export const metadata: Metadata = { title: "Terms of use · Campaign Field" };

export default function TermsPage(): ReactNode {
  return <Policy name="terms" title="Terms of use" />;
}
