/** Stops parsing. `parseBalanceCsv` catches it and returns its message, which is text for the user. */
export class CsvError extends Error {}
