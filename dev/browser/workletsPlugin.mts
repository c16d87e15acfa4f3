import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Reanimated learns what an animation depends on from this Babel plugin, in a browser too. */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /'worklet'|'react-native-(reanimated|worklets|gesture-handler)/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}
