import type { IconName } from '../basics/icon';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  /** What is being chosen. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}
