import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While a screen is in a mode that is `open`, Android's back button ends the mode instead of leaving the screen. */
export function useBackButton<Mode>(open: boolean, setMode: (mode: Mode) => void, closed: Mode): void {
  useFocusEffect(
    useCallback(() => {
      if (!open || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setMode(closed);
        return true;
      });
      return () => listener.remove();
    }, [open, setMode, closed]),
  );
}
