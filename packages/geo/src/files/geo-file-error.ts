/** A fault in an uploaded file. Its message is written for the person who chose the file. */
export class GeoFileError extends Error {}
