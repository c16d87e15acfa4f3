import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {
  ScrollView,
  View,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

interface FormScrollProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** How an input tells the form around it that it has the focus, or with null that it lost it. */
export const FocusContext = createContext<((input: HostInstance | null) => void) | null>(null);

/** Keeps the focused input in view when the keyboard takes the room that it stood in. */
export default function FormScroll({
  ref,
  onLayout,
  contentContainerStyle,
  children,
  ...props
}: FormScrollProps): ReactElement {
  const scroller = useRef<ScrollView>(null!);
  const content = useRef<View>(null!);
  const focused = useRef<HostInstance>(null);
  const handleFocus = useCallback((input: HostInstance | null) => {
    focused.current = input;
  }, []);
  useImperativeHandle(ref, () => scroller.current, []);

  function handleLayout(event: LayoutChangeEvent): void {
    const room = event.nativeEvent.layout.height;
    onLayout?.(event);
    focused.current?.measureLayout(content.current, (_left, top, _width, height) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - (room - height) / 2), animated: false }),
    );
  }

  return (
    <FocusContext value={handleFocus}>
      <ScrollView
        {...props}
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}>
        <View ref={content} collapsable={false} style={contentContainerStyle}>
          {children}
        </View>
      </ScrollView>
    </FocusContext>
  );
}
