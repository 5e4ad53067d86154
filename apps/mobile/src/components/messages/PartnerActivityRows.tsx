import { useNavigation } from "@react-navigation/native";
import type { OpenerId } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCoachingRecords } from "../../api/useCoachingRecords";
import { useRefreshLinkData } from "../../api/useLinkQuery";
import { useLinkedName } from "../../hooks/useLinkedName";
import { usePolling } from "../../hooks/usePolling";
import { useRecentDateFormatter } from "../../hooks/useRecentDateFormatter";
import { Avatar } from "../common/Avatar";
import { ListRow } from "../common/ListRow";
import { UnreadMessageRow } from "./UnreadMessageRow";
import { useDescribeCoachingRecord } from "./useDescribeCoachingRecord";

const THANKS_OPENER_ID: OpenerId = "thankYou";

/** The latest "I did this" and any unread message, as rows of the tracker's Home. */
export function PartnerActivityRows(): ReactNode {
  const { t } = useTranslation("messages");
  const navigation = useNavigation();
  const { formatDayAndTime } = useRecentDateFormatter();
  const describeRecord = useDescribeCoachingRecord();
  const partnerName = useLinkedName();
  const [latestRecord] = useCoachingRecords();
  usePolling(useRefreshLinkData());

  if (!partnerName) return null;
  return (
    <>
      {latestRecord && (
        <ListRow
          isProminent
          leading={<Avatar name={partnerName} userRole="partner" />}
          title={describeRecord(latestRecord)}
          subtitle={formatDayAndTime(latestRecord.doneAt)}
          accessibilityHint={t("sayThanks")}
          onPress={() => navigation.navigate("Thread", { openerId: THANKS_OPENER_ID })}
        />
      )}
      <UnreadMessageRow onPress={() => navigation.navigate("Thread", {})} />
    </>
  );
}
