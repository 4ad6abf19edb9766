export interface FieldProps<Value> {
  value: Value;
  error: string | undefined;
  onChange(value: Value): void;
}
