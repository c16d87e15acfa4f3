import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { surfaces } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import type { IconName } from '../Icon';
import ListRow from '../ListRow';
import { reportError } from '../feedback/reportError';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export default function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <ListRow {...row}>
      <View style={styles.control}>
        <Switch
          aria-label={row.title}
          value={value}
          hitSlop={12}
          trackColor={{ true: palette.accent, false: surfaces.light.secondary }}
          thumbColor={surfaces.light.ground}
          onValueChange={next => void Promise.resolve(onChange(next)).catch(reportError)}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: 6, paddingVertical: 12 },
});
