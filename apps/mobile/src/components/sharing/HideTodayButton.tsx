import type { ReactNode } from "react";

export function HideTodayButton(): ReactNode {
  return null; // STUB
}
