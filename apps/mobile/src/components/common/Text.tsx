import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { type FontWeight, getFontStyle } from "../../theme/fonts";
import { useTheme } from "../../theme/ThemeContext";
import type { ColorToken } from "../../theme/tokens";
import typography from "../../theme/typography.json";

/** A `…Dense` variant scales less with the system text size. It is for grids, charts and the ring. */
type TextVariant = keyof typeof typography;

// Tailwind generates only the class names that it finds written out in the source.
const VARIANTS: Record<TextVariant, { className: string; weight: FontWeight }> = {
  hero: { className: "text-hero", weight: "display" },
  title: { className: "text-title", weight: "display" },
  headline: { className: "text-headline", weight: "display" },
  section: { className: "text-section", weight: "semibold" },
  label: { className: "text-label", weight: "medium" },
  body: { className: "text-body", weight: "regular" },
  secondary: { className: "text-secondary", weight: "regular" },
  caption: { className: "text-caption", weight: "regular" },
  titleDense: { className: "text-titleDense", weight: "display" },
  sectionDense: { className: "text-sectionDense", weight: "semibold" },
  bodyDense: { className: "text-bodyDense", weight: "regular" },
  secondaryDense: { className: "text-secondaryDense", weight: "regular" },
  captionDense: { className: "text-captionDense", weight: "medium" },
};

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
  /** Keeps the bundled fonts in every language. For digits, codes and the app's name. */
  isLatin?: boolean;
};

export function Text({
  variant = "body",
  weight,
  color = "text",
  isLatin = false,
  className = "",
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { language } = useLocale();
  const fontStyle = getFontStyle(weight ?? VARIANTS[variant].weight, isLatin ? "en" : language);

  return (
    <NativeText
      className={`${VARIANTS[variant].className} ${className}`}
      style={[fontStyle, { color: colors[color] }, style]}
      maxFontSizeMultiplier={typography[variant].maxScale}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
    />
  );
}
