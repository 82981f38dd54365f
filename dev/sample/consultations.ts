export function consultations(): void {}
