import type { ImportPreview } from "@twotide/import-export";
import Info from "lucide-react-native/icons/info";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { joinLabels } from "../../utils/joinLabels";
import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { RowList } from "../common/RowGroup";
import { SkippedGroupDetails } from "./SkippedGroupDetails";

const NAMED_GROUP_COUNT = 2;

export function SkippedEntriesRow({ preview }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation(["importExport", "common"]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t("skipped.title", { count: preview.skippedCount });
  const groupNames = preview.skippedGroups.map(({ reason }) => t(`skipped.names.${reason}`));
  const ellipsis = groupNames.length > NAMED_GROUP_COUNT ? "…" : null;

  return (
    <>
      <ListRow
        leading={<Icon icon={Info} color="textMuted" />}
        title={title}
        subtitle={joinLabels([...groupNames.slice(0, NAMED_GROUP_COUNT), ellipsis])}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={title} onClose={() => setIsSheetOpen(false)}>
          <RowList>
            {preview.skippedGroups.map((group) => (
              <SkippedGroupDetails key={group.reason} {...group} />
            ))}
          </RowList>
          <Button
            variant="secondary"
            label={t("common:actions.done")}
            onPress={() => setIsSheetOpen(false)}
          />
        </BottomSheet>
      )}
    </>
  );
}
