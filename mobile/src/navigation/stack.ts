import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParams } from './params';

export const Stack = createNativeStackNavigator<StackParams>();

/** For navigating from outside any screen. */
export const rootNavigation = createNavigationContainerRef<StackParams>();

/** These screens only rise like modals: a native one would cover the dialogs and toasts. */
export const RISING = { animation: 'slide_from_bottom', animationDuration: 280 } as const;

export const FADING = { animation: 'fade' } as const;
