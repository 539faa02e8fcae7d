import type { DatabaseFile, SqlConnection } from './connection';
import { StorageError, toStorageError } from './storage-error';

/** Tables of JSON records, by id. */
type Tables<Shape> = { [Name in keyof Shape]: Record<string, unknown> };

export interface Database<Shape> {
    /** What the file held when it was opened. */
    contents: Shape;
    /** Writes the records that differ, all or none. Calls must not overlap. */
    write(before: Shape, after: Shape): Promise<void>;
}

async function inTransaction(connection: SqlConnection, work: () => Promise<void>): Promise<void> {
    try {
        await connection.execAsync('BEGIN');
        await work();
        await connection.execAsync('COMMIT');
    } catch (error) {
        // On a full disk SQLite has already rolled back, and that second error would bury the cause.
        await connection.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
    }
}

async function migrate(connection: SqlConnection, migrations: readonly string[]): Promise<void> {
    const [header] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
    const version = header?.user_version ?? 0;
    if (version > migrations.length) throw new StorageError('newer');
    // Overwrites what is deleted, so a reset leaves nothing behind in the file.
    await connection.execAsync('PRAGMA secure_delete = ON');
    if (version === migrations.length) return;
    await inTransaction(connection, () =>
        connection.execAsync([...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`].join(';\n'))
    );
}

async function readTables(
    connection: SqlConnection,
    names: string[]
): Promise<Record<string, Record<string, unknown>>> {
    const tables = Object.fromEntries(names.map(name => [name, {} as Record<string, unknown>]));
    const query = names.map(name => `SELECT '${name}' AS name, id, record FROM ${name}`).join(' UNION ALL ');
    for (const { name, id, record } of await connection.getAllAsync<Record<'name' | 'id' | 'record', string>>(
        query,
        []
    ))
        tables[name]![id] = JSON.parse(record);
    return tables;
}

async function writeTable(
    connection: SqlConnection,
    name: string,
    before: Record<string, unknown>,
    after: Record<string, unknown>
): Promise<void> {
    for (const id of Object.keys(before))
        if (!(id in after)) await connection.runAsync(`DELETE FROM ${name} WHERE id = ?`, [id]);
    for (const [id, record] of Object.entries(after))
        if (record !== before[id])
            await connection.runAsync(`INSERT OR REPLACE INTO ${name} (id, record) VALUES (?, ?)`, [
                id,
                JSON.stringify(record),
            ]);
}

/** `migrations[n]` takes the file from version n to n + 1. A file that can't be read is closed and left as it is. */
export async function openDatabase<Shape extends Tables<Shape>>(
    file: DatabaseFile,
    migrations: readonly string[],
    empty: Shape
): Promise<Database<Shape>> {
    const names = Object.keys(empty) as (keyof Shape & string)[];
    const refuse = (error: unknown): Promise<never> => Promise.reject(toStorageError(error));
    const connection = await file.open().catch(refuse);
    try {
        await migrate(connection, migrations);
        return {
            contents: (await readTables(connection, names)) as Shape,
            async write(before, after) {
                const changed = names.filter(name => before[name] !== after[name]);
                if (changed.length === 0) return;
                await inTransaction(connection, async () => {
                    for (const name of changed) await writeTable(connection, name, before[name], after[name]);
                }).catch(refuse);
            },
        };
    } catch (error) {
        await connection.closeAsync().catch(() => undefined);
        return refuse(error);
    }
}
