export function support(): void {}
