// A member's shifts and contact details, as each of three screens shows them.
import type { ReactElement } from "react";

import { ContactOffer, ContactSection } from "./ContactDetails";
import { NextShifts } from "./NextShifts";

interface ComingBackProps {
  on: "home" | "finish" | "profile";
}

export function ComingBack({ on }: ComingBackProps): ReactElement {
  if (on === "profile") return <ContactSection />;
  return (
    <>
      {on === "finish" && <ContactOffer />}
      <NextShifts onlyLater={on === "finish"} />
    </>
  );
}
