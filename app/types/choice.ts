interface Choice<Value> {
  value: Value;
  label: string;
  /** Shown only where the choice is a row. */
  description?: string;
}

export interface SingleChoiceProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}
