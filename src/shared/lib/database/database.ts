import { logFailure } from '../log';
import type { DatabaseFile, SqlConnection } from './connection';
import { loadTables, type LoadedTables, type TableRules } from './load-tables';
import { StorageError, toStorageError } from './storage-error';

/** Tables of JSON records, by id. */
type Tables<Shape> = { [Name in keyof Shape]: Record<string, unknown> };

export interface Database<Shape> {
    /** What was loaded when the file was opened. */
    contents: Shape;
    /** The table of each record that was of no usable shape. Those records are now in `set_aside`. */
    setAside: (keyof Shape)[];
    /**
     * Writes the records that differ, all or none. Calls must not overlap.
     * A table that becomes the empty shape's own is cleared, records that weren't loaded included.
     */
    write(before: Shape, after: Shape): Promise<void>;
}

async function inTransaction<Result>(connection: SqlConnection, work: () => Promise<Result>): Promise<Result> {
    try {
        await connection.execAsync('BEGIN');
        const result = await work();
        await connection.execAsync('COMMIT');
        return result;
    } catch (error) {
        // On a full disk SQLite has already rolled back, and that second error would bury the cause.
        await connection.execAsync('ROLLBACK').catch(logFailure('Rolling back'));
        throw error;
    }
}

/** A migration is kept only if the file can then be loaded. */
async function migrateAndLoad(
    connection: SqlConnection,
    migrations: readonly string[],
    load: () => Promise<LoadedTables>
): Promise<LoadedTables> {
    const [header] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
    const version = header?.user_version ?? 0;
    if (version > migrations.length) throw new StorageError('newer');
    // Overwrites what is deleted, so a reset leaves nothing behind in the file.
    await connection.execAsync('PRAGMA secure_delete = ON');
    if (version === migrations.length) return load();
    return inTransaction(connection, async () => {
        await connection.execAsync(
            [...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`].join(';\n')
        );
        return load();
    });
}

async function tidy(connection: SqlConnection, { invalid, deletions }: LoadedTables): Promise<void> {
    if (deletions.length > 0) await connection.execAsync(deletions.join(';\n'));
    if (invalid.length === 0) return;
    await inTransaction(connection, async () => {
        for (const { name, id } of invalid) {
            await connection.runAsync(`INSERT INTO set_aside SELECT ?, id, record FROM ${name} WHERE id = ?`, [
                name,
                id,
            ]);
            await connection.runAsync(`DELETE FROM ${name} WHERE id = ?`, [id]);
        }
    });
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
    empty: Shape,
    tables: Record<keyof Shape, TableRules | null>
): Promise<Database<Shape>> {
    const names = Object.keys(empty) as (keyof Shape & string)[];
    const refuse = (error: unknown): Promise<never> => Promise.reject(toStorageError(error));
    const connection = await file.open().catch(refuse);
    const loaded = await migrateAndLoad(connection, migrations, () => loadTables(connection, tables)).catch(
        async (error: unknown) => {
            await connection.closeAsync().catch(logFailure('Closing the database'));
            return refuse(error);
        }
    );
    // The next launch tries again.
    await tidy(connection, loaded).catch(logFailure('Tidying the database'));

    return {
        contents: loaded.contents as Shape,
        setAside: loaded.invalid.map(({ name }) => name as keyof Shape),
        async write(before, after) {
            const changed = names.filter(name => before[name] !== after[name]);
            if (changed.length === 0) return;
            await inTransaction(connection, async () => {
                for (const name of changed) {
                    if (after[name] !== empty[name]) await writeTable(connection, name, before[name], after[name]);
                    else
                        await connection.execAsync(`DELETE FROM ${name}; DELETE FROM set_aside WHERE name = '${name}'`);
                }
            }).catch(refuse);
        },
    };
}
