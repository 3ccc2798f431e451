import type { ReactElement } from "react";

import { ContactOffer, ContactSection } from "./ContactDetails";
import { NextShifts } from "./NextShifts";

export interface ComingBackProps {
  on: "home" | "finish" | "profile";
}

export function ComingBackCards({ on }: ComingBackProps): ReactElement {
  if (on === "profile") return <ContactSection />;
  return (
    <>
      <NextShifts onlyLater={on === "finish"} />
      {on === "finish" && <ContactOffer />}
    </>
  );
}
