export function pushTo<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
}

/** Keeps the old value when nothing changed, so nothing is saved or redrawn for it. */
export const keepIfEqual = <Value>(old: Value | undefined, next: Value): Value =>
    old !== undefined && JSON.stringify(old) === JSON.stringify(next) ? old : next;
