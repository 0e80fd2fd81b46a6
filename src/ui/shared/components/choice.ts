export type Option<Value> = { value: Value; label: string };

/** The props of every control that chooses one of several values. `label` names the choice. */
export type ChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};
