import type { ReactNode } from "react";

import { SettingsButton } from "../common/SettingsButton";

export function PartnerHomeScreen(): ReactNode {
  return <SettingsButton />; // STUB
}
