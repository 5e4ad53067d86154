import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { useSyncSummary } from "./useSyncSummary";

/** Home's row for changes that are not safe on the server. */
export function SyncNoticeRow(): ReactNode {
  const navigation = useNavigation();
  const { icon, title, description, noticeTone } = useSyncSummary();

  if (!noticeTone) return null;
  return (
    <ListRow
      isProminent
      title={title}
      subtitle={description}
      leading={<IconTile icon={icon} tone={noticeTone} />}
      onPress={() => navigation.navigate("SyncStatus")}
    />
  );
}
