import { isOpenerId, OPENER_IDS_BY_ROLE, type OpenerId } from "@twotide/domain";
import { type RefObject, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { useUnsentData } from "../../api/useUnsentData";
import { useSyncState } from "../../contexts/SyncContext";

export type ComposerProps = {
  linkId: string;
  /** Fills the field when there is no draft. */
  initialOpenerId?: string;
  /** `openerId` is set when `text` is an unedited opener. */
  onSend: (text: string, openerId: OpenerId | null) => void;
};

type Opener = { id: OpenerId; text: string };

type ComposerState = {
  text: string;
  /** Empty once the user has typed other text, which an opener would replace. */
  openers: Opener[];
  selectedOpenerId: OpenerId | null;
  inputRef: RefObject<TextInput | null>;
  /** The field is uncontrolled, so an opener remounts it under a new `key`. */
  inputMount: { key: number; autoFocus: boolean };
  changeText: (text: string) => void;
  selectOpener: (opener: Opener) => void;
  sendText: () => void;
};

export function useComposer({
  linkId,
  initialOpenerId = "",
  onSend,
}: ComposerProps): ComposerState {
  const { t } = useTranslation("openers");
  const role = useSyncState((state) => state.user.role);
  const [draft, updateDraft] = useUnsentData("draft", linkId, "");
  const [text, setText] = useState(
    draft || (isOpenerId(initialOpenerId) ? t(initialOpenerId) : ""),
  );
  const [inputMount, setInputMount] = useState({ key: 0, autoFocus: false });
  const inputRef = useRef<TextInput>(null);

  const trimmedText = text.trim();
  const openers = OPENER_IDS_BY_ROLE[role].map((id) => ({ id, text: t(id) }));
  const selectedOpenerId = openers.find((opener) => opener.text === trimmedText)?.id ?? null;

  function changeText(nextText: string): void {
    setText(nextText);
    updateDraft(() => nextText);
  }

  return {
    text,
    openers: trimmedText === "" || selectedOpenerId ? openers : [],
    selectedOpenerId,
    inputRef,
    inputMount,
    changeText,
    selectOpener: (opener) => {
      changeText(opener.text);
      setInputMount({ key: inputMount.key + 1, autoFocus: inputRef.current?.isFocused() ?? false });
    },
    sendText: () => {
      onSend(trimmedText, selectedOpenerId);
      inputRef.current?.clear();
      changeText("");
    },
  };
}
