import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const MOST_REMEMBERED = 50_000;
// The same titles come back with every read, and SHA-256 is slow in Hermes.
const remembered = new Map<string, Map<string, string>>();
const textsByHash = new Map<string, string>();

/** Lets stored records recognise a name without holding it. */
export function hashText(salt: string, text: string): string {
    const known = remembered.get(salt)?.get(text);
    if (known) return known;
    if (textsByHash.size >= MOST_REMEMBERED) [remembered, textsByHash].forEach(memory => memory.clear());
    const hash = bytesToHex(sha256(utf8ToBytes(`${salt}\n${text}`))).slice(0, 16);
    remembered.set(salt, (remembered.get(salt) ?? new Map<string, string>()).set(text, hash));
    textsByHash.set(hash, text);
    return hash;
}

/** The text behind a hash, if that has been hashed lately. */
export const recallText = (hash: string): string | undefined => textsByHash.get(hash);
