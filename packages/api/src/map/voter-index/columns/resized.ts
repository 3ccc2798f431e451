type Numbers = Uint8Array | Uint16Array | Int32Array | Float64Array;

/** A copy of a typed array at another length. */
export function resized<Kind extends Numbers>(old: Kind, length: number): Kind {
  const copy = new (old.constructor as new (length: number) => Kind)(length);
  copy.set(old.subarray(0, length));
  return copy;
}

/** Like `resized`, but takes the array itself if it has that length and shares its memory with no other. */
export function adopted<Kind extends Numbers>(
  given: Kind,
  length = given.length,
): Kind {
  const isAlone = given.byteLength === given.buffer.byteLength;
  return isAlone && given.length === length ? given : resized(given, length);
}
