export function treatment(): void {}
