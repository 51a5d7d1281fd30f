/**
 * A backup is plain SQL with one statement a line, so that `psql` and `restore` can both load it.
 * It holds the schema of its own release, and the next start migrates from there.
 */
export const FIRST_LINE = '-- MLS Assistant backup';

/** A file that does not end with this was cut short, and loading it changes nothing. */
export const LAST_LINE = 'commit;';
