/** A page cannot opt out of screenshots; in a browser, only the opaque cover applies. */
export async function setScreenProtection(): Promise<void> {}
