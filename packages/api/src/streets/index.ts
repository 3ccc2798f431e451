export { loadStreets } from "./load-streets";
export { locate, locateAddress, locationAt, type Location } from "./locate";
export { openStreetBook, type StreetBook } from "./street-book";
export { streetsInBounds } from "./streets-in-bounds";
