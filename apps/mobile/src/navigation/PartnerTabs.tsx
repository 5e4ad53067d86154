import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import BookOpen from "lucide-react-native/icons/book-open";
import MessageCircle from "lucide-react-native/icons/message-circle";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Sun from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GuideScreen } from "../components/guide/GuideScreen";
import { MessagesScreen } from "../components/messages/MessagesScreen";
import { useUnreadCount } from "../components/messages/useUnreadCount";
import { NotesScreen } from "../components/notes/NotesScreen";
import { PartnerHomeScreen } from "../components/partnerHome/PartnerHomeScreen";
import type { PartnerTabParams } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<PartnerTabParams>();

const ICONS = { Today: Sun, Guide: BookOpen, Notes: NotebookPen, Messages: MessageCircle };

export function PartnerTabs(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} iconByRouteName={ICONS} />}
    >
      <Tabs.Screen
        name="Today"
        component={PartnerHomeScreen}
        options={{ title: t("tabs.today") }}
      />
      <Tabs.Screen name="Guide" component={GuideScreen} options={{ title: t("tabs.guide") }} />
      <Tabs.Screen name="Notes" component={NotesScreen} options={{ title: t("tabs.notes") }} />
      <Tabs.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ title: t("tabs.messages"), tabBarBadge: unreadCount }}
      />
    </Tabs.Navigator>
  );
}
