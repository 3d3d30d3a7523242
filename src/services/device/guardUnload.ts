/** Asks before the page is closed or reloaded, until the returned function is called. Phones give no such chance. */
export const guardUnload: (() => () => void) | null = null;
