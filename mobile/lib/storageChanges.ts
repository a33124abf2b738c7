/** Reports a key that another browser tab changed, or null when any may have. A phone runs one copy of the app. */
export function onStorageChange(_listener: (key: string | null) => void): void {}
