/** Relative to the documents directory. It is expo-sqlite's default, and holds the database and its write-ahead log. */
export const DATABASE_DIRECTORY = 'SQLite';

export const DATABASE_FILE_NAME = 'records.sqlite';
