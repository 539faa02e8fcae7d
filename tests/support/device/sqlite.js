import { TextDecoder } from 'node:util';
import initSqlJs from 'sql.js';

import { bridged } from './bridge';

// Takes the place of expo-sqlite: the same SQL, on SQLite compiled to WebAssembly.

let engine;
let file;

/** Expo's own decoder is JavaScript, and would make text far slower to read than native SQLite does. */
async function startEngine() {
    const expoDecoder = global.TextDecoder;
    global.TextDecoder = TextDecoder;
    return initSqlJs().finally(() => (global.TextDecoder = expoDecoder));
}

export const disk = {
    async reset(bytes) {
        engine ??= await startEngine();
        file?.close();
        file = new engine.Database(bytes);
    },
    bytes: () => Buffer.from(file.export()),
    run: sql => file.exec(sql),
    records: table => (file.exec(`SELECT record FROM ${table}`)[0]?.values ?? []).map(([text]) => JSON.parse(text)),
};

function selectAll(sql, params) {
    const [{ columns, values } = { values: [] }] = file.exec(sql, params.length > 0 ? params : undefined);
    return values.map(row => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
}

export async function openDatabaseAsync() {
    try {
        file.exec('ROLLBACK');
    } catch {
        // Only a launch that died mid-write leaves a transaction open.
    }
    return {
        execAsync: bridged('sql', sql => void file.exec(sql)),
        runAsync: bridged('sql', (sql, params) => void file.run(sql, params)),
        getAllAsync: bridged('sql', selectAll),
        closeAsync: async () => undefined,
    };
}

export const deleteDatabaseAsync = () => disk.reset();
