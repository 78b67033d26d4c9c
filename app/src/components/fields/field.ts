export interface Labelled {
  label: string;
  hint?: string;
  error?: string;
}

/** What every field takes. `form.field(name)` supplies the last three. */
export interface FieldProps<Value> extends Labelled {
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export interface Option<Value> {
  value: Value;
  label: string;
}

/** The list with the value added, or taken out if it was there. */
export const toggled = <Value>(list: readonly Value[], value: Value): Value[] =>
  list.includes(value) ? list.filter(other => other !== value) : [...list, value];
