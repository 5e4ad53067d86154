import type { SharingCategory } from "@twotide/domain";
import Clock from "lucide-react-native/icons/clock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import { Icon } from "../common/Icon";
import { SwitchRow } from "../common/SwitchRow";
import { ICON_BY_CATEGORY } from "../sharedDay/categoryIcons";
import { RevealSheet } from "./RevealSheet";
import { useLiftRestriction } from "./useLiftRestriction";

export function SharingSwitch({ category }: { category: SharingCategory }): ReactNode {
  const { t } = useTranslation(["sharing", "records"]);
  const { enableSharing, disableSharing } = useSyncStore();
  const isOn = useSyncState((state) => state.sharingSettings[category]);
  const isUnconfirmed = useSyncState((state) => state.pendingRestrictions.includes(category));
  const { liftRestriction, isPending } = useLiftRestriction(() => enableSharing(category));
  const [isRevealSheetOpen, setIsRevealSheetOpen] = useState(false);
  const isSensitive = category === "gynecology" || category === "notes";

  function handleChange(isTurnedOn: boolean): void {
    if (!isTurnedOn) void disableSharing(category);
    else if (isSensitive) setIsRevealSheetOpen(true);
    else liftRestriction();
  }

  return (
    <>
      <SwitchRow
        leading={
          isUnconfirmed ? (
            <Icon icon={Clock} color="warningText" />
          ) : (
            <Icon icon={ICON_BY_CATEGORY[category]} color="accent" />
          )
        }
        title={t(`records:categories.${category}`)}
        subtitle={
          isUnconfirmed ? t("switches.unconfirmed") : t(`switches.descriptions.${category}`)
        }
        isOn={isOn}
        isLoading={isPending}
        onChange={handleChange}
      />
      {isSensitive && isRevealSheetOpen && (
        <RevealSheet category={category} onClose={() => setIsRevealSheetOpen(false)} />
      )}
    </>
  );
}
