export type Haptics = { playSuccess(): void };
