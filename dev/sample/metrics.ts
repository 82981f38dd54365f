export function metrics(): void {}
