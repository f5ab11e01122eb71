import { useReducedMotion } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../constants/theme';

/**
 * Returns the style that makes a Reanimated view animate each change of its style `properties`.
 * Unlike `withTiming`, a transition does not follow Reduce Motion by itself.
 */
export function useTransitionStyle(properties) {
    return useReducedMotion()
        ? null
        : {
              transitionProperty: properties,
              transitionDuration: MOTION_DURATION_MS,
              transitionTimingFunction: 'ease-out',
          };
}
