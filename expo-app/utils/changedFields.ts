/** The fields of `values` that differ from `initialValues`, so that a save keeps another organiser's edits. */
export function selectChangedFields<Values extends object>(
  values: Values,
  initialValues: object = {},
): Partial<Values> {
  const initialFields = new Map(Object.entries(initialValues));
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields.get(name)),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
