export function pushTo<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
}

/** Keeps the old value when nothing changed, so nothing is saved or redrawn for it. */
export const keepIfEqual = <Value>(old: Value | undefined, next: Value): Value =>
    old !== undefined && JSON.stringify(old) === JSON.stringify(next) ? old : next;

const SCANS_WORTH_A_MAP = 32;

/** Gives the values whose key, at the same position, matches. A few searches cost less than building a map. */
export function lookupOf<Key, Value>(keys: readonly Key[], values: readonly Value[]): (key: Key) => Value[] {
    const groups = new Map<Key, Value[]>();
    let isComplete = false;
    return key => {
        if (!isComplete && groups.size === SCANS_WORTH_A_MAP) {
            isComplete = true;
            groups.clear();
            keys.forEach((each, at) => pushTo(groups, each, values[at]!));
        }
        if (isComplete || groups.has(key)) return groups.get(key) ?? [];
        const found: Value[] = [];
        for (let at = keys.indexOf(key); at >= 0; at = keys.indexOf(key, at + 1)) found.push(values[at]!);
        groups.set(key, found);
        return found;
    };
}

/** Works out each key's value only once. */
export function onceForEach<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
    const values = new Map<Key, Value>();
    return key => {
        let value = values.get(key);
        if (value === undefined) values.set(key, (value = compute(key)));
        return value;
    };
}
