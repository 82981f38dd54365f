export function plans(): void {}
