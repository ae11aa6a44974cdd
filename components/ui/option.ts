import type { IconName } from '~/components/ui/Icon';

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Shown only by `OptionList`. */
  description?: string;
}

export interface ChoiceProps<Value extends OptionValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
}
