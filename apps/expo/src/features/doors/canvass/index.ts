export { stopPin, turfBounds } from "./stop-pin";
