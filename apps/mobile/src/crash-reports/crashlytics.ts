import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import ExceptionsManager from 'react-native/Libraries/Core/ExceptionsManager';
import { withoutContent } from './without-content';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
};

/** Errors reach Crashlytics by three ways, and each is stripped of content here. */
export function startCrashReports(): void {
  // This sets the library's own global handler, which would send each message as it is.
  const crashlytics = getCrashlytics();
  const libraryHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => libraryHandler(withoutContent(error), fatal));

  // The library tracks only the rejections of a polyfill that Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => recordError(crashlytics, withoutContent(reason)),
  });

  // React hands a failed render straight to this, and a fatal one becomes a native crash that quotes the message.
  const { handleException } = ExceptionsManager;
  ExceptionsManager.handleException = (error, fatal) => {
    const stripped = withoutContent(error);
    if (!fatal) recordError(crashlytics, stripped);
    handleException(stripped, fatal);
  };
}
