import { useNavigation } from "@react-navigation/native";
import type { ImportPlan } from "@twotide/import-export";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { IconTile } from "../common/IconTile";
import { IllustratedHeading } from "../common/IllustratedHeading";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { useSyncSummary } from "../syncStatus/useSyncSummary";
import { ImportFrame } from "./ImportFrame";
import { PreviewRows } from "./PreviewRows";

export function DoneStep({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation(["importExport", "common"]);
  const navigation = useNavigation();
  const { icon, noticeTone, title, description } = useSyncSummary();

  return (
    <ImportFrame footer={<Button label={t("common:actions.done")} onPress={navigation.goBack} />}>
      <IllustratedHeading
        icon={Check}
        title={t("done.title")}
        description={t("done.description")}
      />
      <RowGroup>
        <ListRow
          isProminent
          leading={<IconTile icon={icon} tone={noticeTone} />}
          title={title}
          subtitle={description}
        />
      </RowGroup>
      <PreviewRows plan={plan} />
    </ImportFrame>
  );
}
