import { useStore } from 'zustand';
import { useIsPro } from '../../hooks/usePro';
import { useStores } from '../../hooks/useStores';
import { themeColorOf, type ThemeColor } from '../../theme/accents';

/** The colour that is in force. */
export function useThemeColor(): ThemeColor {
  const choice = useStore(useStores().settings, state => state.themeColor);
  return themeColorOf(choice, useIsPro());
}
