export { loadStreets } from "./load-streets";
export { locate, locateAddress, locationAt, type Location } from "./locate";
export { openStreetBook, type StreetBook } from "./street-book";
export { streetsInBounds, type DrawnStreet } from "./streets-in-bounds";
