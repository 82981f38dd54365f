export function nutrition(): void {}
