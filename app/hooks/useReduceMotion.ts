import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Reanimated reads the system setting once, at launch. This hook also follows changes. */
export function useReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
