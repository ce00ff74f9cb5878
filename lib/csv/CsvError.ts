/** Stops parsing. `parseBalanceCsv` catches it and returns its message, which is text for the user. */
export class CsvError extends Error {
  /** The message without the content of any cell. */
  readonly maskedMessage: string;

  constructor(message: string, maskedMessage: string = message) {
    super(message);
    this.maskedMessage = maskedMessage;
  }
}
