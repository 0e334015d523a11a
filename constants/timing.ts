export const SHORT_MOTION_MS = 160;
export const NORMAL_MOTION_MS = 300;
export const TOAST_DURATION_MS = 6000;
