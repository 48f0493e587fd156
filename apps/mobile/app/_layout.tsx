import '../global.css';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AlertBridge } from '@/features/alerts';
import { HeartSlot } from '@/features/listings';
import { Heart, SavedSync } from '@/features/saved';
import { AppFrame, keepRecent } from '@/features/shell';
import { SignInSheet } from '@/features/sign-in';

export { CrashedPage as ErrorBoundary } from '@/features/shell';

export default function Root(): ReactElement {
  return (
    <AppFrame>
      <HeartSlot value={Heart}>
        <Stack screenOptions={{ headerShown: false }} screenLayout={keepRecent} />
      </HeartSlot>
      <SignInSheet />
      <SavedSync />
      <AlertBridge />
    </AppFrame>
  );
}
