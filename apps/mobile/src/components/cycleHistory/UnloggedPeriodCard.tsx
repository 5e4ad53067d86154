import type { ReactNode } from "react";

export function UnloggedPeriodCard(): ReactNode {
  return null; // STUB
}
