/** The object without its undefined entries. */
export const compact = <const Source extends object>(source: Source) =>
  Object.fromEntries(Object.entries(source).filter(([, value]) => value !== undefined)) as Source;

export const omit = <Source extends object, Key extends keyof Source>(source: Source, ...keys: Key[]) =>
  Object.fromEntries(Object.entries(source).filter(([key]) => !keys.some((each) => each === key))) as Omit<
    Source,
    Key
  >;
