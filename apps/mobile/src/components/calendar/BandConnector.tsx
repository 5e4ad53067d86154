import type { ReactNode } from "react";
import { View } from "react-native";

export type Band = "period" | "fertile";

const LAST_COLUMN_INDEX = 6;

type BandConnectorProps = { band: Band; columnIndex: number };

/** Joins a DayDisc to the next column's, from centre to centre, so that they read as one band. */
export function BandConnector({ band, columnIndex }: BandConnectorProps): ReactNode {
  if (columnIndex === LAST_COLUMN_INDEX) return null;
  const fill = band === "period" ? "bg-period" : "bg-fertile";
  return <View className={`pointer-events-none absolute top-0 left-1/2 h-[38px] w-full ${fill}`} />;
}
