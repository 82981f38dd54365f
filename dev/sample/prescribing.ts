export function prescribing(): void {}
