export function challenges(): void {}
