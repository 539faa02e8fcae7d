import { cpSync, rmSync } from 'node:fs';

// With a relative base, SQLite's worker looks for its WebAssembly beside itself instead of beside the page.
const SQLITE_ASSETS = 'assets/node_modules/expo-sqlite';

cpSync(`dist/web/${SQLITE_ASSETS}`, `dist/web/_expo/static/js/web/${SQLITE_ASSETS}`, { recursive: true });
rmSync(`dist/web/${SQLITE_ASSETS}`, { recursive: true });
