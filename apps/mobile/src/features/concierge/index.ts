export const useAskConcierge = (): ((listingId: string) => void) => () => {};
