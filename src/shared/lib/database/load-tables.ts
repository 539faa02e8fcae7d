import { logFailure } from '../log';
import type { SqlConnection } from './connection';

/** The records whose indexed `column` is below an SQL value. */
interface Cutoff {
    column: string;
    before: string | number;
}

/** How one table is loaded. */
export interface TableRules {
    isValid(record: unknown, id: string): boolean;
    /** Records that stay in the file, but aren't loaded. */
    dormant?: Cutoff;
    /** Records that are deleted. */
    expired?: Cutoff;
}

interface StoredRow {
    name: string;
    id: string;
    /** Null for one that has expired. */
    record: string | null;
}

export interface LoadedTables {
    contents: Record<string, Record<string, unknown>>;
    invalid: StoredRow[];
    /** The statements that delete what has expired. */
    deletions: string[];
}

const where = (comparison: '<' | '>=', cutoff?: Cutoff): string =>
    cutoff ? `WHERE ${cutoff.column} ${comparison} ${cutoff.before}` : '';

function parse(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch (error) {
        return logFailure('Reading a stored record')(error);
    }
}

/** One query for all tables. A table without rules is only ever written to. */
export async function loadTables(
    connection: SqlConnection,
    tables: Record<string, TableRules | null>
): Promise<LoadedTables> {
    const loaded = Object.entries(tables).flatMap(([name, rules]) => (rules ? [{ name, ...rules }] : []));
    const query = [
        ...loaded.map(
            ({ name, dormant, expired }) =>
                `SELECT '${name}' AS name, id, record FROM ${name} ${where('>=', expired ?? dormant)}`
        ),
        ...loaded.flatMap(({ name, expired }) =>
            expired ? `SELECT '${name}', '', NULL WHERE EXISTS (SELECT 1 FROM ${name} ${where('<', expired)})` : []
        ),
    ].join(' UNION ALL ');

    const result: LoadedTables = {
        contents: Object.fromEntries(Object.keys(tables).map(name => [name, {}])),
        invalid: [],
        deletions: [],
    };
    for (const row of await connection.getAllAsync<StoredRow>(query, [])) {
        const { isValid, expired } = tables[row.name]!;
        if (row.record === null) {
            result.deletions.push(`DELETE FROM ${row.name} ${where('<', expired)}`);
            continue;
        }
        const record = parse(row.record);
        if (isValid(record, row.id)) result.contents[row.name]![row.id] = record;
        else result.invalid.push(row);
    }
    return result;
}
