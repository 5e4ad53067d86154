import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Fraunces_500Medium } from "@expo-google-fonts/fraunces/500Medium";
import type { Language } from "@twotide/domain";
import type { TextStyle } from "react-native";

export const FONT_SOURCES = {
  Figtree_400Regular,
  Figtree_500Medium,
  Figtree_600SemiBold,
  Fraunces_500Medium,
};

export type FontWeight = "regular" | "medium" | "semibold" | "display";

// Android needs one family per weight of a custom font.
const LATIN_FONT_STYLES: Record<FontWeight, TextStyle> = {
  regular: { fontFamily: "Figtree_400Regular" },
  medium: { fontFamily: "Figtree_500Medium" },
  semibold: { fontFamily: "Figtree_600SemiBold" },
  display: { fontFamily: "Fraunces_500Medium" },
};

const SYSTEM_FONT_STYLES: Record<FontWeight, TextStyle> = {
  regular: { fontWeight: "400" },
  medium: { fontWeight: "500" },
  semibold: { fontWeight: "600" },
  display: { fontWeight: "600" },
};

/** The bundled fonts have no Korean, Japanese or Chinese glyphs. */
export function getFontStyle(weight: FontWeight, language: Language): TextStyle {
  const isLatin = language === "en" || language === "es";
  return (isLatin ? LATIN_FONT_STYLES : SYSTEM_FONT_STYLES)[weight];
}
