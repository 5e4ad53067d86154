import { useNavigation } from "@react-navigation/native";
import type { Link } from "@twotide/contracts";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRecentDateFormatter } from "../../hooks/useRecentDateFormatter";
import { Avatar } from "../common/Avatar";
import { CountBadge } from "../common/CountBadge";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { useUnreadCount } from "../messages/useUnreadCount";

export function LinkedPartnerCard({ link }: { link: Link }): ReactNode {
  const { t } = useTranslation(["sharing", "common"]);
  const navigation = useNavigation();
  const { formatCalendarDay } = useRecentDateFormatter();
  const count = useUnreadCount();
  const title = t("common:tabs.messages");

  return (
    <RowGroup>
      <ListRow
        isProminent
        leading={<Avatar name={link.partnerName} userRole="partner" size={48} />}
        title={link.partnerName}
        subtitle={t("link.since", { date: formatCalendarDay(link.linkedAt) })}
        trailing={
          <View>
            <IconButton
              icon={MessageCircle}
              tone="accentSoft"
              label={count > 0 ? t("common:tabs.withUnread", { title, count }) : title}
              onPress={() => navigation.navigate("Thread", {})}
            />
            <CountBadge count={count} className="-top-1 pointer-events-none absolute right-0" />
          </View>
        }
      />
    </RowGroup>
  );
}
