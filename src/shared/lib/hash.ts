import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Lets stored records recognise a name without holding it. */
export const hashText = (salt: string, text: string): string =>
    bytesToHex(sha256(utf8ToBytes(`${salt}\n${text}`))).slice(0, 16);
