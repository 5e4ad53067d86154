import type { ReactNode } from "react";

export function SyncNoticeRow(): ReactNode {
  return null; // STUB
}
