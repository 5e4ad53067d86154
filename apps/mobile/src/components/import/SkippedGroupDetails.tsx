import type { SkippedEntry, SkippedGroup, SkipReason } from "@twotide/import-export";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { joinLabels } from "../../utils/joinLabels";
import { Button } from "../common/Button";
import { Text } from "../common/Text";

const INITIAL_ENTRY_COUNT = 3;
const PAGE_SIZE = 50;
const MAX_VALUE_LENGTH = 200;

/** The name of such a group says everything about its entries, so they are not listed. */
const UNTRACKED_TYPES = ["temperature", "weight", "cervicalFluid", "contraception"] as const;

function isUntrackedType(reason: SkipReason): reason is (typeof UNTRACKED_TYPES)[number] {
  return UNTRACKED_TYPES.some((type) => type === reason);
}

function EntryLine({ line, entryNumber, date, value }: SkippedEntry): ReactNode {
  const { t } = useTranslation("importExport");
  const { formatDate } = useLocale();

  return (
    <Text variant="secondary" numberOfLines={3}>
      {joinLabels([
        line ? t("import.line", { line }) : null,
        entryNumber ? t("import.entry", { entryNumber }) : null,
        date && formatDate(date, "shortWithYear"),
        value === date ? null : value.slice(0, MAX_VALUE_LENGTH),
      ])}
    </Text>
  );
}

function EntryList({ entries }: { entries: SkippedEntry[] }): ReactNode {
  const { t } = useTranslation("importExport");
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);

  return (
    <View className="mt-2 gap-1.5 rounded-field bg-background px-3 py-2.5">
      {entries.slice(0, visibleCount).map((entry, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: entries have no ID and never reorder.
        <EntryLine key={index} {...entry} />
      ))}
      {entries.length > visibleCount && (
        <Button
          variant="text"
          size="compact"
          label={t("skipped.showMore")}
          className="-my-1.5"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

export function SkippedGroupDetails({ reason, entries }: SkippedGroup): ReactNode {
  const { t } = useTranslation("importExport");
  const { formatNumber } = useLocale();

  return (
    <View className="border-border border-t py-3">
      <View accessible className="flex-row flex-wrap justify-between gap-x-3">
        <Text weight="semibold" className="max-w-full">
          {t(`skipped.names.${reason}`)}
        </Text>
        <Text weight="semibold">{formatNumber(entries.length)}</Text>
      </View>
      <Text variant="secondary" color="textMuted">
        {isUntrackedType(reason) ? t("skipped.noField") : t(`skipped.reasons.${reason}`)}
      </Text>
      {!isUntrackedType(reason) && reason !== "sex" && <EntryList entries={entries} />}
    </View>
  );
}
