export const PHASES = ["menstrual", "follicular", "ovulatory", "luteal"] as const;
export type Phase = (typeof PHASES)[number];
