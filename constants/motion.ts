export const PRESS_SCALE = 0.975;

export const DURATION_MS = { press: 90, entrance: 220, sheet: 260, draw: 600 } as const;
