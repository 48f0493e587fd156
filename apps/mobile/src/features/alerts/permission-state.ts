import { create } from 'zustand';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

/** The last answer from the system, shared so that every screen follows a change. */
export const useKnownPermission = create<{ status?: PermissionState }>(() => ({}));

export function notePermission(status: PermissionState): PermissionState {
  useKnownPermission.setState({ status });
  return status;
}
