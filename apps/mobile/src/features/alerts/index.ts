export const AlertBridge = (): null => null;
