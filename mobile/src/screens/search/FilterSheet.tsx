import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import type { Option } from '../../components/feedback/choose';
import Sheet from '../../components/feedback/Sheet';
import Section from '../../components/layout/Section';

interface FilterSheetProps<T> {
  title: string;
  /** The widest choices, which come first and need no heading. */
  broad: Option<T>[];
  groups: { title: string; options: Option<T>[] }[];
  current: T;
  onClose: (value?: T) => void;
}

export default function FilterSheet<T>({
  title,
  broad,
  groups,
  current,
  onClose,
}: FilterSheetProps<T>): ReactElement {
  const chipsOf = (options: Option<T>[]): ReactElement => (
    <ChipRow>
      {options.map(({ value, label, icon }) => (
        <Chip
          key={label}
          role="radio"
          icon={icon}
          label={label}
          selected={isEqual(value, current)}
          onPress={() => onClose(value)}
        />
      ))}
    </ChipRow>
  );
  return (
    <Sheet title={title} onClose={() => onClose()}>
      {chipsOf(broad)}
      {groups.map(group => (
        <Section key={group.title} title={group.title}>
          {chipsOf(group.options)}
        </Section>
      ))}
    </Sheet>
  );
}
