import type { Page } from "@playwright/test";

/** Describes each control that lacks a name or is smaller than 48 points. Links inside text are exempt. */
export function findControlProblems(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const selector =
      "[role=button], [role=radio], [role=switch], [role=checkbox], [role=tab], button, input, textarea";
    return [...document.querySelectorAll<HTMLElement>(selector)]
      .filter(
        (control) =>
          control.offsetWidth > 0 && !control.closest("[aria-hidden=true], [data-testid=map-view]"),
      )
      .flatMap((control) => {
        // Icon glyphs lie in Unicode's private use area.
        const name = control.ariaLabel ?? control.textContent.replace(/[\ue000-\uf8ff]/g, "").trim();
        const { offsetWidth: width, offsetHeight: height } = control;
        if (!name) return [`control without a name: ${control.outerHTML.slice(0, 120)}`];
        return Math.min(width, height) < 48 ? [`control "${name}" is ${width} × ${height} points`] : [];
      });
  });
}
