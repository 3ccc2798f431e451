type Numbers = Uint8Array | Uint16Array | Int32Array | Float64Array;

/** A longer copy of a typed array. */
export function resized<Kind extends Numbers>(old: Kind, length: number): Kind {
  const longer = new (old.constructor as new (length: number) => Kind)(length);
  longer.set(old);
  return longer;
}
