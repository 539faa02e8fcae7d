/** The part of expo-sqlite's async API that the app uses. */
export interface SqlConnection {
    execAsync(sql: string): Promise<void>;
    runAsync(sql: string, params: string[]): Promise<unknown>;
    getAllAsync<Row>(sql: string, params: string[]): Promise<Row[]>;
    closeAsync(): Promise<void>;
}

export interface DatabaseFile {
    open(): Promise<SqlConnection>;
    /** Only for a closed file that the user has agreed to lose. */
    erase(): Promise<void>;
}
