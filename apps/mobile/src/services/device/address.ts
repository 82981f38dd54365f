/** A phone has no address bar, and starts each sign-in on its first tab. */
export function forgetAddress(): void {}
