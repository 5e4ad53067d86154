import type { ReactNode } from "react";

export function PartnerActivityRows(): ReactNode {
  return null; // STUB
}
