"use client";

import type { ReactNode } from "react";

export function PrintFlyer(): ReactNode {
  return (
    <button
      type="button"
      onClick={() => window.print()}
      className="h-13 cursor-pointer rounded-full bg-white px-8 font-semibold text-black active:opacity-70"
    >
      Print
    </button>
  );
}
