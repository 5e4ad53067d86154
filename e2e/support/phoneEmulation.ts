import typography from "@twotide/mobile/src/theme/typography.json" with { type: "json" };

const NOTCH_MIN_HEIGHT = 800;

export async function emulateSafeArea(page) {
  const hasNotch = page.viewportSize().height >= NOTCH_MIN_HEIGHT;
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  });
}

/** A browser has no system text size, so this applies `textScale` up to each variant's limit. */
export async function emulateTextScale(page, textScale) {
  const rules = Object.entries(typography).map(([variant, { fontSize, lineHeight, maxScale }]) => {
    const scale = Math.min(textScale, maxScale);
    return `#root .text-${variant} { font-size: ${fontSize * scale}px; line-height: ${lineHeight * scale}px }`;
  });
  await page.addStyleTag({ content: rules.join("\n") });
}
