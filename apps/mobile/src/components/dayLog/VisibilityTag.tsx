import type { LocalDate, SharingCategory } from "@twotide/domain";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../contexts/ClockContext";
import { useSyncState } from "../../contexts/SyncContext";
import { useIsEntitled } from "../../hooks/useIsEntitled";
import { Tag } from "../common/Tag";
import { getVisibility } from "./getVisibility";

type VisibilityTagProps = {
  /** `null` for a record that is never shared. */
  category: SharingCategory | null;
  date: LocalDate;
};

/** Says whether the partner sees a record. Renders nothing without a link. */
export function VisibilityTag({ category, date }: VisibilityTagProps): ReactNode {
  const { t } = useTranslation(["dayLog", "common"]);
  const today = useToday();
  const isEntitled = useIsEntitled();
  const name = useSyncState((state) => state.link?.partnerName);
  const visibility = useSyncState((state) =>
    category && isEntitled ? getVisibility(state, { category, date, today }) : "private",
  );

  if (name === undefined) return null;
  if (visibility === "private") return <Tag icon={Lock} label={t("common:onlyYou")} />;

  const label = t(`visibility.${visibility}`, { name });
  if (visibility === "hiddenToday") return <Tag icon={EyeOff} label={label} />;
  return (
    <Tag icon={Eye} tone={visibility === "pending" ? "warning" : "accentSoft"} label={label} />
  );
}
