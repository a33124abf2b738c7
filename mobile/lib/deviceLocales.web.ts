/** expo-localization also works out each locale's number format, which holds up the first screen. */
export const deviceLocales = (): string[] => [...navigator.languages, navigator.language];
