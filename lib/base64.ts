import { decode, encode } from 'base64-arraybuffer';

/** Copies `bytes` first, because `encode` reads the whole buffer behind a view. */
export function encodeBase64(bytes: Uint8Array): string {
  return encode(new Uint8Array(bytes).buffer);
}

export function decodeBase64(text: string): Uint8Array {
  return new Uint8Array(decode(text));
}
