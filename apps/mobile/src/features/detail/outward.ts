import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

export async function openSource(url: string): Promise<void> {
  await openBrowserAsync(url);
}

export async function shareLink(title: string, url: string): Promise<void> {
  // Android shares only the message.
  await Share.share(Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` });
}
