import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const ANIMATED_LIBRARIES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$/;
const MAKES_WORKLETS = /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\.|with(Timing|Spring)/;

/** Reanimated finds a worklet's dependencies through its Babel plugin, on the web too. */
export const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    if (!ANIMATED_LIBRARIES.test(id) || !MAKES_WORKLETS.test(code)) return null;
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      babelrc: false,
      parserOpts: { plugins: ['jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return result?.code ? { code: result.code, map: null } : null;
  },
});
