import {
  type Anniversary,
  anniversarySchema,
  getMonthAndDay,
  type LocalDate,
} from "@twotide/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/ServicesContext";
import { useSyncStore } from "../../contexts/SyncContext";
import { useShowToast } from "../common/ToastProvider";

/** `anniversary` is `null` for a new one. Only the month and day of `initialDate` are stored. */
export type AnniversaryDraft = { anniversary: Anniversary | null; initialDate: LocalDate };

type AnniversaryForm = {
  title: string;
  date: LocalDate;
  titleError: string | undefined;
  hasChanges: boolean;
  setDate: (date: LocalDate) => void;
  changeTitle: (title: string) => void;
  saveAnniversary: () => void;
  deleteAnniversary: (anniversary: Anniversary) => void;
};

export function useAnniversaryForm(draft: AnniversaryDraft, onClose: () => void): AnniversaryForm {
  const { t } = useTranslation(["calendar", "sync"]);
  const { device } = useServices();
  const syncStore = useSyncStore();
  const showToast = useShowToast();
  const initialTitle = draft.anniversary?.title ?? "";
  // One ID per form, so a double tap on Save stores one anniversary.
  const [id] = useState(() => draft.anniversary?.id ?? device.createId());
  const [title, setTitle] = useState(initialTitle);
  const [date, setDate] = useState(draft.initialDate);
  const [titleError, setTitleError] = useState<string>();

  async function storeAnniversary(anniversary: Anniversary): Promise<void> {
    await syncStore.saveAnniversary(anniversary);
    const { hasStorageFailure } = syncStore.state.getState();
    showToast({
      message: hasStorageFailure ? t("sync:status.storageFailure.title") : t("anniversary.saved"),
    });
  }

  return {
    title,
    date,
    titleError,
    hasChanges: title.trim() !== initialTitle || date !== draft.initialDate,
    setDate,
    changeTitle(text) {
      setTitle(text);
      setTitleError(undefined);
    },
    saveAnniversary() {
      const result = anniversarySchema.safeParse({ id, title, ...getMonthAndDay(date) });
      if (!result.success) {
        setTitleError(t("anniversary.nameRequired"));
        return;
      }
      void storeAnniversary(result.data);
      onClose();
    },
    deleteAnniversary(anniversary) {
      void syncStore.deleteAnniversary(anniversary.id);
      showToast({
        message: t("anniversary.deleted"),
        onUndo: () => void syncStore.saveAnniversary(anniversary),
      });
      onClose();
    },
  };
}
