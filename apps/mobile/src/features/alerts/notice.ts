/** A system notification. Shown again under the same id, it replaces the first. */
export interface SystemNotice {
  id: string;
  title: string;
  /** The screen that a tap opens. */
  path: string;
}

export const matchesPath = (watchId: string): string => `/watch/${watchId}`;
