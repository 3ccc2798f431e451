import type { ReactNode } from "react";
import type { Metadata } from "next";

import { Policy } from "../Policy";

export const metadata: Metadata = { title: "Privacy policy · Campaign Field" };

export default function PrivacyPage(): ReactNode {
  return <Policy name="privacy" title="Privacy policy" />;
}
