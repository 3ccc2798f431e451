import type { ReactElement } from "react";
import { useMemo } from "react";
import { encode } from "uqr";

import { Path, Svg } from "~/platform/svg";
import { palette } from "~/styles";

export default function QrSquares({
  value,
  size,
}: {
  value: string;
  size: number;
}): ReactElement {
  const { modules, path } = useMemo(() => {
    const code = encode(value, { ecc: "M", border: 4 });
    const squares = code.data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")),
    );
    return { modules: code.size, path: squares.join("") };
  }, [value]);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
      <Path d={path} fill={palette.onLight} />
    </Svg>
  );
}
