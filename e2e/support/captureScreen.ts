import { expect, test } from "@playwright/test";

const SETTLE_DELAY_MS = 400;

/** Runs in the page. Lists the controls without a name or a 44-point target, and text that overflows. */
function findLayoutFaults() {
  const MIN_TARGET_SIZE = 43.5;
  const faults = [];
  const isShown = (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const controlSelector =
    "input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]";

  for (const control of [...document.querySelectorAll(controlSelector)].filter(isShown)) {
    const name = control.getAttribute("aria-label") ?? control.textContent;
    const { width, height } = control.getBoundingClientRect();
    // Seven day columns of 44 points do not fit between the margins of a 320-point screen.
    const minWidth = Math.min(MIN_TARGET_SIZE, (innerWidth - 56) / 7);
    if (!name) faults.push(`Control without a name: ${control.outerHTML.slice(0, 80)}`);
    if (width < minWidth || height < MIN_TARGET_SIZE)
      faults.push(`"${name}" is ${width} x ${height}`);
  }

  function isInHorizontalList(element) {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === "auto" || isInHorizontalList(element.parentElement)
    );
  }
  for (const text of [...document.querySelectorAll("#root [dir]")].filter(isShown)) {
    const { left, right } = text.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !isInHorizontalList(text)) {
      faults.push(`"${text.textContent}" overflows the screen`);
    }
  }
  return faults;
}

/** Runs in the page. Returns the largest height that a visible scroll view hides. */
function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll("#root div")].filter(
    (element) =>
      getComputedStyle(element).overflowY === "auto" && !element.closest("[aria-hidden=true]"),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

/** Saves screenshots/<variant>/<name>.png. `isFullHeight` extends the screen to its whole content. */
export async function captureScreen(page, name, { isFullHeight = false } = {}) {
  const variant = test.info().project.name.replace("screens-", "");
  const viewport = page.viewportSize();

  await page.waitForTimeout(SETTLE_DELAY_MS);
  if (isFullHeight) {
    await page.setViewportSize({
      ...viewport,
      height: viewport.height + (await page.evaluate(measureHiddenHeight)),
    });
    await page.waitForTimeout(SETTLE_DELAY_MS);
  }
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  expect.soft(await page.evaluate(findLayoutFaults), `layout faults in ${name}`).toEqual([]);
  await page.setViewportSize(viewport);
}
