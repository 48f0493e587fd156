export const useMember = (): { id: string } | null => null;
export const whenSignedIn = (_action: () => void): void => {};
