declare module 'react-native/Libraries/Core/ExceptionsManager' {
  const manager: { handleException: (error: unknown, fatal: boolean) => void };
  export default manager;
}
