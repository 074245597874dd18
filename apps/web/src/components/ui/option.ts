export interface Option<Value = string> {
  value: Value;
  label: string;
  description?: string;
}
