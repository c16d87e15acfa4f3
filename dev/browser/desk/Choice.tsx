import type { ReactElement, ReactNode } from 'react';

interface ChoiceProps {
  label: string;
  /** Each value's label. */
  choices: Record<string, string>;
  value: string;
  onChange: (value: string) => void;
  children?: ReactNode;
}

export default function Choice({
  label,
  choices,
  value,
  onChange,
  children,
}: ChoiceProps): ReactElement {
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="segments">
        {Object.entries(choices).map(([choice, text]) => (
          <button key={choice} aria-pressed={choice === value} onClick={() => onChange(choice)}>
            {text}
          </button>
        ))}
      </div>
      {children}
    </fieldset>
  );
}
