import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Stays true while iOS reports `inactive`, as it does under a system prompt. */
export function useIsForeground() {
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      setIsForeground(state !== 'background');
    });
    return () => subscription.remove();
  }, []);
  return isForeground;
}
