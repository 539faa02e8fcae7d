export const countOf = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** One line of at most `limit` characters, never cut through an emoji's surrogate pair. */
export function shorten(text: string, limit: number): string {
    const line = text.replace(/\s+/g, ' ').trim();
    return line.length <= limit ? line : `${line.slice(0, limit - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Quotes the user's text inside a sentence of ours. The isolate marks stop right-to-left text reordering it. */
export const quote = (text: string): string => `“\u2068${shorten(text, 40)}\u2069”`;

/** "a, b and c" */
export const listOf = (words: readonly string[]): string => words.join(', ').replace(/, (?=\w+$)/, ' and ');
