// Hermes has no TextDecoder, so both directions use @exodus/bytes.
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';

const BOM = '\uFEFF';

export interface DecodedText {
  /** The file's text with its exact line endings, without the BOM. */
  text: string;
  hasBom: boolean;
}

/** Returns null if `bytes` is not UTF-8 text. */
export function decodeText(bytes: Uint8Array): DecodedText | null {
  let text: string;
  try {
    text = utf8toString(bytes);
  } catch {
    return null;
  }
  // ASCII saved as UTF-16 without a BOM is valid UTF-8, with a NUL beside each character.
  if (text.includes('\0')) return null;
  const hasBom = text.startsWith(BOM);
  return { text: hasBom ? text.slice(BOM.length) : text, hasBom };
}

/** Returns null if `text` has a lone surrogate, which UTF-8 cannot represent. */
export function encodeText({ text, hasBom }: DecodedText): Uint8Array | null {
  try {
    return utf8fromString(hasBom ? BOM + text : text);
  } catch {
    return null;
  }
}
