import type { ReactNode } from "react";

export function HiddenTodayRow(): ReactNode {
  return null; // STUB
}
