export const SignInSheet = (): null => null;
