import { Platform } from 'react-native';

/** Calls back when another tab of the website changes a stored key that contains `part`. */
export function onOtherTabWrite(part: string, listener: () => void): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('storage', ({ key }) => {
    if (key === null || key.includes(part)) listener();
  });
}
