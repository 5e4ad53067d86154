import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Search from "lucide-react-native/icons/search";
import Sun from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ArchiveScreen } from "../components/archive/ArchiveScreen";
import { CalendarScreen } from "../components/calendar/CalendarScreen";
import { HomeScreen } from "../components/home/HomeScreen";
import { useUnreadCount } from "../components/messages/useUnreadCount";
import { ReportScreen } from "../components/report/ReportScreen";
import { SharingScreen } from "../components/sharing/SharingScreen";
import type { TrackerTabParams } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TrackerTabParams>();

const ICONS = {
  Today: Sun,
  Calendar: CalendarDays,
  Archive: Search,
  Report: ChartNoAxesColumn,
  Partner: HeartHandshake,
};

export function TrackerTabs(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} iconByRouteName={ICONS} />}
    >
      <Tabs.Screen name="Today" component={HomeScreen} options={{ title: t("tabs.today") }} />
      <Tabs.Screen
        name="Calendar"
        component={CalendarScreen}
        options={{ title: t("tabs.calendar") }}
      />
      <Tabs.Screen
        name="Archive"
        component={ArchiveScreen}
        options={{ title: t("tabs.archive") }}
      />
      <Tabs.Screen name="Report" component={ReportScreen} options={{ title: t("tabs.report") }} />
      <Tabs.Screen
        name="Partner"
        component={SharingScreen}
        options={{ title: t("tabs.partner"), tabBarBadge: unreadCount }}
      />
    </Tabs.Navigator>
  );
}
