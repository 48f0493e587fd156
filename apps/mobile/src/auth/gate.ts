import { create } from 'zustand';
import { currentMember } from './member';

interface Gate {
  open: boolean;
  /** It opened because a session ran out. */
  expired: boolean;
  pending?: () => void;
}

export const useGate = create<Gate>(() => ({ open: false, expired: false }));

export function openGate({ pending, expired = false }: Partial<Gate> = {}): void {
  useGate.setState({ open: true, expired, pending });
}

/** Closes the Sign-in sheet. The pending action runs only if someone has signed in. */
export function closeGate(): void {
  const { pending } = useGate.getState();
  useGate.setState({ open: false, pending: undefined });
  if (currentMember()) pending?.();
}

/** Runs `action` now for a member, and for a guest after they have signed in. */
export function whenSignedIn(action: () => void): void {
  if (currentMember()) action();
  else openGate({ pending: action });
}
