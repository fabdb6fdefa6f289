import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const databases = { open: openDatabaseAsync, remove: deleteDatabaseAsync };
