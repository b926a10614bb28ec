import library from './001-library';

/** A database's `user_version` is how many of these it has run. A released one never changes. */
export const MIGRATIONS = [library];
