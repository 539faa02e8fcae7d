import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from './connection';

const NAME = 'planner.db';

export const sqliteFile: DatabaseFile = {
    open: () => openDatabaseAsync(NAME),
    erase: () => deleteDatabaseAsync(NAME),
};
