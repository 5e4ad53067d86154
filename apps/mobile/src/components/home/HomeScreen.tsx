import type { ReactNode } from "react";

import { SettingsButton } from "../common/SettingsButton";

export function HomeScreen(): ReactNode {
  return <SettingsButton />; // STUB
}
