/** Matches that this screen switched to analysis. A switch can also arrive by sync, and that one asks for no invitation. */
export const switchedHere = new Set<string>();
