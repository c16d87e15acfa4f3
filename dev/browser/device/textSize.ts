import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface Forwarded {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

const SMALLEST_FIT = 0.5;

/** The props with sizes that follow `--text-size`, as far as they let a phone's text grow. */
function scaled(props: TextProps): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const limit = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || 'infinity';
  const grown = (points: number): string =>
    `calc(${points}px * min(var(--text-size), ${limit}) * var(--fit, 1))`;
  return {
    ...props,
    dataSet: props.adjustsFontSizeToFit ? { fit: props.minimumFontScale ?? SMALLEST_FIT } : {},
    style: [
      props.style,
      fontSize && { fontSize: grown(fontSize) },
      lineHeight && { lineHeight: grown(lineHeight) },
    ],
  } as TextProps;
}

function shrinkToFit(): void {
  for (const text of document.querySelectorAll<HTMLElement>('[data-fit]')) {
    for (let fit = 1; fit >= Number(text.dataset.fit); fit -= 0.02) {
      text.style.setProperty('--fit', String(fit));
      if (text.scrollWidth <= text.clientWidth && text.scrollHeight < text.clientHeight * 1.25) {
        break;
      }
    }
  }
}

/**
 * Makes text follow a phone's text size and `adjustsFontSizeToFit`, both of which the web renderer
 * ignores. Gives the way to change the size.
 */
export function imitateTextSize(first: number): (size: number) => void {
  let fontScale = first;
  for (const component of [Text, TextInput] as unknown as Forwarded[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaled(props), ref);
  }
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
    shrinkToFit();
  });
  new MutationObserver(shrinkToFit).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
  });

  function setTextSize(size: number): void {
    fontScale = size;
    document.body.style.setProperty('--text-size', String(size));
    Dimensions.get('window').fontScale = size;
    visualViewport?.dispatchEvent(new Event('resize'));
  }
  setTextSize(first);
  return setTextSize;
}
