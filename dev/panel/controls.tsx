import { type PropsWithChildren, useSyncExternalStore } from 'react';

import type { FakeAdapters } from '~/dev/fakeAdapters';
import type { StateStore } from '~/dev/stateStore';

export interface SectionProps {
  adapters: FakeAdapters;
}

export function useFakeState<State>(store: StateStore<State>): State {
  return useSyncExternalStore(store.onStateChange, store.getState);
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Checkbox(props: {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}) {
  return (
    <label>
      {props.label}
      <input
        type="checkbox"
        checked={props.isChecked}
        onChange={(event) => props.onChange(event.target.checked)}
      />
    </label>
  );
}

export function Select<Value extends string>(props: {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange(value: NoInfer<Value>): void;
}) {
  return (
    <label>
      {props.label}
      <select value={props.value} onChange={(event) => props.onChange(event.target.value as Value)}>
        {props.options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
