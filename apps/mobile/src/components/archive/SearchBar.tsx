import { SEARCH_CATEGORIES, type SearchCategory } from "@twotide/domain";
import Search from "lucide-react-native/icons/search";
import CloseIcon from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, type TextInput, View } from "react-native";

import { Chip } from "../common/Chip";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { TextField } from "../common/TextField";
import type { SearchInput } from "./useArchiveScreen";

const MAX_QUERY_LENGTH = 100;

type SearchBarProps = {
  isOpen: boolean;
  category: SearchCategory | null;
  /** Also called without changes when the field gains focus. */
  onChange: (changes: Partial<SearchInput>) => void;
  onClose: () => void;
};

export function SearchBar({ isOpen, category, onChange, onClose }: SearchBarProps): ReactNode {
  const { t } = useTranslation(["archive", "records"]);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (isOpen) return;
    inputRef.current?.clear();
    inputRef.current?.blur();
  }, [isOpen]);

  return (
    <View className="gap-2">
      <View className="px-4">
        <TextField
          ref={inputRef}
          label={t("search.label")}
          isLabelHidden
          placeholder={t("search.placeholder")}
          shape="pill"
          numberOfLines={1}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          leading={<Icon icon={Search} color={isOpen ? "text" : "textMuted"} />}
          trailing={
            isOpen && <IconButton icon={CloseIcon} label={t("search.close")} onPress={onClose} />
          }
          onFocus={() => onChange({})}
          onChangeText={(query) => onChange({ query })}
        />
      </View>
      {isOpen && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t("search.filter")}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4"
        >
          {[null, ...SEARCH_CATEGORIES].map((option) => (
            <Chip
              key={option ?? "all"}
              role="radio"
              label={option ? t(`records:categories.${option}`) : t("search.all")}
              isSelected={option === category}
              onPress={() => onChange({ category: option })}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
