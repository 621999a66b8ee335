import type { ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2>{title}</h2>
      <div className="card">{children}</div>
    </section>
  );
}

export function Toggle(props: { label: string; isOn: boolean; onChange(isOn: boolean): void }) {
  return (
    <label className="row">
      {props.label}
      <input
        type="checkbox"
        role="switch"
        checked={props.isOn}
        onChange={event => props.onChange(event.target.checked)}
      />
    </label>
  );
}

export function Choice<Value extends string>(props: {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange(value: NoInfer<Value>): void;
}) {
  return (
    <label className="row">
      {props.label}
      <select value={props.value} onChange={event => props.onChange(event.target.value as Value)}>
        {props.options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

/** One button per entry of `actions`, labelled with its key. */
export function Actions({ actions }: { actions: Record<string, () => unknown> }) {
  return (
    <div className="actions">
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} type="button" onClick={() => runAction()}>
          {label}
        </button>
      ))}
    </div>
  );
}
