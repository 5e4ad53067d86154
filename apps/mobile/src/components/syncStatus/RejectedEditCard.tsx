import type { ChangedFields } from "@twotide/domain";
import type { RejectedEdit } from "@twotide/sync";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { useSyncStore } from "../../contexts/SyncContext";
import { joinLabels } from "../../utils/joinLabels";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Card } from "../common/Card";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { Text } from "../common/Text";

const CATEGORY_BY_FIELD = {
  periodFlag: "cycle",
  isOneDayPeriod: "cycle",
  flow: "flow",
  mood: "mood",
  symptoms: "symptoms",
  gyn: "gynecology",
  sleepHours: "sleep",
  sleepQuality: "sleep",
  cravings: "cravings",
  exercised: "exercise",
  exerciseType: "exercise",
  exerciseCustom: "exercise",
  ovulationTest: "ovulationTest",
  notes: "notes",
  dismissedNote: "notes",
} as const satisfies Record<keyof ChangedFields, string>;

export function RejectedEditCard({ edit }: { edit: RejectedEdit }): ReactNode {
  const { t } = useTranslation(["sync", "common", "records"]);
  const { formatDate } = useLocale();
  const syncStore = useSyncStore();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const { id, changedFields } = edit;
  const date = formatDate(edit.date, "longWithYear");
  const categoryLabels = Object.entries(CATEGORY_BY_FIELD)
    .filter(([field]) => field in changedFields)
    .map(([, category]) => t(`records:categories.${category}`));
  const typedText = [changedFields.notes, changedFields.gyn?.notes].filter(Boolean).join("\n");

  return (
    <Card className="gap-3">
      <View>
        <Text weight="semibold">{date}</Text>
        <Text variant="secondary" color="textMuted">
          {joinLabels([...new Set(categoryLabels)])}
        </Text>
      </View>
      {typedText ? <Text selectable>{typedText}</Text> : null}
      <ButtonRow>
        <Button
          variant="secondary"
          size="compact"
          label={t("discard.action")}
          onPress={() => setIsConfirmingDiscard(true)}
        />
        <Button
          size="compact"
          label={t("common:actions.retry")}
          onPress={() => syncStore.retryRejectedEdit(id)}
        />
      </ButtonRow>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t("discard.title")}
          consequences={[{ icon: Trash, text: t("discard.consequence", { date }) }]}
          confirmLabel={t("discard.action")}
          isDestructive
          onConfirm={() => syncStore.discardRejectedEdit(id)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}
