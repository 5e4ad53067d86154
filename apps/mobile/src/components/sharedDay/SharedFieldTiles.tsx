import { GYN_FLAGS, type SharedDay, type SharingCategory } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { joinLabels } from "../../utils/joinLabels";
import { getCravingLabel } from "../../utils/recordLabels";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { ICON_BY_CATEGORY } from "./categoryIcons";

type Tile = { category: SharingCategory; labels: string[]; note?: string; isFullWidth?: boolean };

function FieldTile({ category, labels, note, isFullWidth = false }: Tile): ReactNode {
  const { t } = useTranslation("records");

  return (
    <View
      accessible
      className={`max-w-full grow gap-0.5 rounded-field bg-background px-3 py-2.5 ${isFullWidth ? "min-w-full" : "min-w-[48%]"}`}
    >
      <View className="flex-row items-center gap-1">
        <Icon icon={ICON_BY_CATEGORY[category]} size={14} color="textMuted" />
        <Text variant="caption" color="textMuted" className="shrink">
          {t(`categories.${category}`)}
        </Text>
      </View>
      {labels.length > 0 && <Text weight="semibold">{joinLabels(labels)}</Text>}
      {note ? <Text>{note}</Text> : null}
    </View>
  );
}

/** Sleep, cravings, gynecology and notes. Renders nothing when `sharedDay` has none of them. */
export function SharedFieldTiles({ sharedDay }: { sharedDay: SharedDay }): ReactNode {
  const { t } = useTranslation(["records", "partnerHome"]);
  const { formatNumber } = useLocale();
  const { sleepHours, sleepQuality, cravings = [], gyn = {}, notes } = sharedDay;

  const sleepLabels: string[] = [];
  if (sleepHours !== undefined) {
    sleepLabels.push(t("partnerHome:card.sleepHours", { hours: formatNumber(sleepHours) }));
  }
  if (sleepQuality) sleepLabels.push(t(`sleepQualities.${sleepQuality}`));
  const gynLabels = GYN_FLAGS.filter((flag) => gyn[flag]).map((flag) => t(`gyn.${flag}`));

  const tiles: Tile[] = [
    { category: "sleep", labels: sleepLabels },
    { category: "cravings", labels: cravings.map((craving) => getCravingLabel(t, craving)) },
    { category: "gynecology", labels: gynLabels, note: gyn.notes, isFullWidth: true },
    { category: "notes", labels: [], note: notes, isFullWidth: true },
  ];
  const filledTiles = tiles.filter(({ labels, note }) => labels.length > 0 || note);

  if (filledTiles.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {filledTiles.map((tile) => (
        <FieldTile key={tile.category} {...tile} />
      ))}
    </View>
  );
}
