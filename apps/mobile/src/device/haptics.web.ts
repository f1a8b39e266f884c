export function feel(_kind: 'tap' | 'thud'): void {}
