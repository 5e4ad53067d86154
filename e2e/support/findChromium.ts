import which from "which";

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser"]
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH: install it, or set CHROMIUM_PATH");
  return executablePath;
}
