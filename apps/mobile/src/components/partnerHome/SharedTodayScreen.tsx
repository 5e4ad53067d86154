import { isNetworkError } from "@twotide/contracts";
import { listSuggestions } from "@twotide/domain";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRefreshLinkData } from "../../api/useLinkQuery";
import { useSharedToday } from "../../api/useSharedToday";
import { useToday } from "../../contexts/ClockContext";
import { useLocale } from "../../contexts/LocaleContext";
import { usePolling } from "../../hooks/usePolling";
import { SuggestionCard } from "../coaching/SuggestionCard";
import { Banner } from "../common/Banner";
import { PullToRefresh } from "../common/PullToRefresh";
import { QueryFallback } from "../common/QueryFallback";
import { Screen } from "../common/Screen";
import { SharedDayCard } from "../sharedDay/SharedDayCard";
import { SharedPatternAlerts } from "../sharedDay/SharedPatternAlerts";
import { PartnerHomeHeader } from "./PartnerHomeHeader";
import { PartnerHomeSkeleton } from "./PartnerHomeSkeleton";
import { ShortcutRows } from "./ShortcutRows";

/** The partner's Home while linked and entitled. */
export function SharedTodayScreen({ trackerName }: { trackerName: string }): ReactNode {
  const { t } = useTranslation("partnerHome");
  const { formatDate } = useLocale();
  const today = useToday();
  const { query, isOutdated, sharedDay } = useSharedToday();
  const refreshLinkData = useRefreshLinkData();
  usePolling(refreshLinkData);

  const { data } = query;
  const cardDate = data?.date ?? today;
  const suggestionDate = isOutdated ? today : cardDate;
  const suggestionIds = listSuggestions({ sharedDay, date: suggestionDate });

  return (
    <Screen refreshControl={<PullToRefresh onRefresh={refreshLinkData} />}>
      <PartnerHomeHeader
        title={isOutdated ? trackerName : t("title", { name: trackerName })}
        date={cardDate}
        isOffline={data !== undefined && isNetworkError(query.error)}
      />
      {isOutdated && (
        <Banner
          icon={CalendarClock}
          message={t("outdated", { date: formatDate(cardDate, "long") })}
        />
      )}
      {data ? (
        <>
          <SharedDayCard
            sharedDay={data.sharedDay}
            isOutdated={isOutdated}
            lastUpdatedAt={query.isError ? data.fetchedAt : undefined}
          />
          <SuggestionCard
            key={[suggestionDate, ...suggestionIds].join()}
            suggestionIds={suggestionIds}
            date={suggestionDate}
          />
          <SharedPatternAlerts sharedDay={sharedDay} date={cardDate} />
          <ShortcutRows />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<PartnerHomeSkeleton />} />
      )}
    </Screen>
  );
}
