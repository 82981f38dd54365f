export function chat(): void {}
