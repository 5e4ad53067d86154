import type { ViewStyle } from "react-native";

import type themes from "./themes.json";

export type Palette = typeof themes.aquaCream.light;
export type ColorToken = keyof Palette;

export type ColorPair = { background: ColorToken; foreground: ColorToken };

/** The fills of buttons, tags, tiles and banners, each with its text colour. */
export const TONES = {
  accent: { background: "accent", foreground: "onAccent" },
  accentSoft: { background: "accentSoft", foreground: "accent" },
  period: { background: "period", foreground: "onPeriod" },
  periodSoft: { background: "periodSoft", foreground: "periodText" },
  predicted: { background: "predicted", foreground: "onPredicted" },
  fertile: { background: "fertile", foreground: "onFertile" },
  today: { background: "today", foreground: "onToday" },
  warning: { background: "warningSoft", foreground: "warningText" },
  danger: { background: "danger", foreground: "onDanger" },
  muted: { background: "surfaceMuted", foreground: "textMuted" },
  surface: { background: "surface", foreground: "text" },
} satisfies Record<string, ColorPair>;
export type Tone = keyof typeof TONES;

export const CARD_SHADOW: ViewStyle = { boxShadow: "0 2px 10px rgba(0, 0, 0, 0.04)" };
export const CONTROL_SHADOW: ViewStyle = { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.16)" };
export const FLOATING_SHADOW: ViewStyle = { boxShadow: "0 6px 18px rgba(0, 0, 0, 0.2)" };
export const SCRIM_COLOR = "rgba(0, 0, 0, 0.48)";

/** Reanimated skips its animations when the system's Reduce Motion setting is on. */
export const ANIMATION_DURATION_MS = 220;
