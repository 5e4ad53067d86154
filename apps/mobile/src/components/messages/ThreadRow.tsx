import type { CoachingDone } from "@twotide/contracts";
import type { LocalDate } from "@twotide/domain";
import Check from "lucide-react-native/icons/check";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { useRecentDateFormatter } from "../../hooks/useRecentDateFormatter";
import { Tag } from "../common/Tag";
import { Text } from "../common/Text";
import { type FailedMessageActions, MessageBubble } from "./MessageBubble";
import type { ThreadItem } from "./threadItems";
import { useDescribeCoachingRecord } from "./useDescribeCoachingRecord";

function DaySeparator({ date }: { date: LocalDate }): ReactNode {
  const { formatDay } = useRecentDateFormatter();
  return (
    <Text
      role="heading"
      variant="caption"
      weight="medium"
      color="textMuted"
      className="pt-1 pb-3 text-center"
    >
      {formatDay(date)}
    </Text>
  );
}

function CoachingMark({ record }: { record: CoachingDone }): ReactNode {
  const describeRecord = useDescribeCoachingRecord();
  return (
    <View className="items-center pb-3">
      <Tag tone="accentSoft" icon={Check} label={describeRecord(record)} />
    </View>
  );
}

type ThreadRowProps = FailedMessageActions & { item: ThreadItem };

export const ThreadRow = memo(function ThreadRow({ item, ...actions }: ThreadRowProps): ReactNode {
  switch (item.kind) {
    case "day":
      return <DaySeparator date={item.id} />;
    case "coachingRecord":
      return <CoachingMark record={item.record} />;
    case "message":
      return <MessageBubble item={item} {...actions} />;
  }
});
