/** Only what was changed in this form, so that someone else's change to another field stays. */
export const changedFields = <T extends object>(values: T, dirtyFields: object): Partial<T> =>
  Object.fromEntries(Object.entries(values).filter(([field]) => field in dirtyFields)) as Partial<T>;
