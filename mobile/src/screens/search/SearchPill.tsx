import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import SearchField from '../../components/forms/SearchField';
import { surfaces } from '../../theme/palette';
import { size, space } from '../../theme/tokens';
import { ToneContext } from '../../theme/usePalette';

/** From the safe area down to where content may begin. */
export const PILL_CLEARANCE = size.search + 2 * space.md;

/** The white search field that floats at the top of a black tab. */
export default function SearchPill(props: ComponentProps<typeof SearchField>): ReactElement {
  return (
    <ToneContext value="light">
      <SearchField {...props} style={styles.pill} />
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  pill: {
    marginHorizontal: space.gutter,
    marginVertical: space.md,
    backgroundColor: surfaces.light.ground,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.4)',
  },
});
