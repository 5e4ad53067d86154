import { describe, expect, it } from "vitest";

import { createI18n } from "../createI18n";

const KEY = "coaching:suggestions.takeCareOfDinner.done";

describe("createI18n", () => {
  it("translates synchronously after creation", () => {
    expect(createI18n("ko").t(KEY, { name: "준" })).toBe("준 님이 저녁을 챙겼어요");
  });

  it("keeps its language when another instance is created", () => {
    const spanishInstance = createI18n("es");
    createI18n("ja");

    expect(spanishInstance.t(KEY, { name: "Jun" })).toBe("Jun se encargó de la cena");
  });

  it("does not HTML-escape an interpolated value", () => {
    expect(createI18n("en").t(KEY, { name: "D'Arcy" })).toBe("D'Arcy took care of dinner");
  });
});
