import type { ReactNode } from "react";

import { Article } from "./Article";

export default function NotFound(): ReactNode {
  return (
    <Article title="Nothing is here">
      <p>
        Check the link, or <a href="/app/">open Campaign Field</a>.
      </p>
    </Article>
  );
}
