import EyeOff from "lucide-react-native/icons/eye-off";
import MoonStar from "lucide-react-native/icons/moon-star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { RowList } from "../common/RowGroup";

type HideNoticeSheetProps = { partnerName: string; onClose: () => void };

export function HideNoticeSheet({ partnerName, onClose }: HideNoticeSheetProps): ReactNode {
  const { t } = useTranslation("sharing");

  return (
    <BottomSheet title={t("hide.notice.title")} onClose={onClose}>
      <RowList>
        <ListRow
          leading={<IconTile icon={MoonStar} tone="muted" />}
          title={t("hide.notice.midnight")}
        />
        <ListRow
          leading={<IconTile icon={EyeOff} tone="muted" />}
          title={t("hide.notice.emptyCard", { name: partnerName })}
        />
      </RowList>
      <Button label={t("hide.notice.dismiss")} onPress={onClose} />
    </BottomSheet>
  );
}
