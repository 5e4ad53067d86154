import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import MessageCircle from "lucide-react-native/icons/message-circle";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { UnreadMessageRow } from "../messages/UnreadMessageRow";
import { useUnreadCount } from "../messages/useUnreadCount";

export function ShortcutRows(): ReactNode {
  const { t } = useTranslation(["partnerHome", "openers"]);
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  function openMessages(): void {
    navigation.navigate("PartnerTabs", { screen: "Messages" });
  }

  return (
    <RowGroup>
      {unreadCount > 0 ? (
        <UnreadMessageRow onPress={openMessages} />
      ) : (
        <ListRow
          isProminent
          leading={<IconTile icon={MessageCircle} />}
          title={t("shortcuts.message")}
          subtitle={t("shortcuts.messageExample", { opener: t("openers:thinkingOfYou") })}
          onPress={openMessages}
        />
      )}
      <ListRow
        isProminent
        leading={<IconTile icon={BookOpen} />}
        title={t("shortcuts.guide")}
        subtitle={t("shortcuts.guideDescription")}
        onPress={() => navigation.navigate("PartnerTabs", { screen: "Guide" })}
      />
      <ListRow
        isProminent
        leading={<IconTile icon={NotebookPen} />}
        title={t("shortcuts.note")}
        subtitle={t("shortcuts.noteDescription")}
        onPress={() => navigation.navigate("PartnerTabs", { screen: "Notes" })}
      />
    </RowGroup>
  );
}
