import Icon, { type IconName } from '../Icon';
import ListRow from '../ListRow';
import { present } from './overlays';
import Sheet from './Sheet';

export interface Option<T> {
  value: T;
  label: string;
  hint?: string;
  icon?: IconName;
  selected?: boolean;
}

/** Offers a few options in a sheet. Undefined when it is dismissed. */
export function choose<T>(title: string, options: Option<T>[]): Promise<T | undefined> {
  return present<T>(close => (
    <Sheet title={title} onClose={close}>
      {options.map(({ value, label, hint, icon, selected }, index) => (
        <ListRow
          key={index}
          title={label}
          subtitle={hint}
          icon={icon}
          highlight={selected ? 'text' : undefined}
          detail={
            selected !== undefined && (
              <Icon
                name={selected ? 'check-circle' : 'circle-outline'}
                color={selected ? 'text' : 'border'}
              />
            )
          }
          onPress={() => close(value)}
        />
      ))}
    </Sheet>
  ));
}
