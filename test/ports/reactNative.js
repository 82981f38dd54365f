// React Native's web build, plus the system text size that only a phone has. A test sets
// `globalThis.fontScale` before the app loads.
import { createContext, createElement, useContext } from 'react';
import * as web from '../../apps/mobile/web/react-native.js';

export * from '../../apps/mobile/web/react-native.js';

const { fontScale = 1 } = globalThis;
const InheritedScale = createContext({ allowFontScaling: true, maxFontSizeMultiplier: Infinity });

function withFontScale(Component) {
  if (fontScale === 1) return Component;
  return Object.assign(
    function ScaledText(props) {
      const { allowFontScaling, maxFontSizeMultiplier } = {
        ...useContext(InheritedScale),
        ...props,
      };
      const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
      const { fontSize, lineHeight } = web.StyleSheet.flatten(props.style);
      const scaled = {
        fontSize: fontSize && fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      };
      return createElement(
        InheritedScale,
        { value: { allowFontScaling, maxFontSizeMultiplier } },
        createElement(Component, { ...props, style: [props.style, scaled] }),
      );
    },
    { State: Component.State },
  );
}

export const Text = withFontScale(web.Text);
export const TextInput = withFontScale(web.TextInput);
export const useWindowDimensions = () => ({ ...web.useWindowDimensions(), fontScale });
