/** The website reports no crashes. */
export {};
