/** The next person to sign in must not land on the last one's screen. */
export function forgetAddress(): void {
  history.replaceState(null, '', '/app/');
}
