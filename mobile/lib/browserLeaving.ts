/** Has a browser ask before a reload or a closed tab drops entries. A phone app gets no such chance. */
export function useLeaveWarning(_hasEntries: boolean): void {}
