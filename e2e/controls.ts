import type { Page } from "@playwright/test";

export interface Control {
  /** The value of its `data-control` attribute, until the next look. */
  index: number;
  kind: "press" | "text" | "date" | "range" | "surface";
  name: string;
  testId: string;
  inputMode: string;
}

export interface View {
  /** The name of the dialog or sheet on top, or the screen's heading. */
  title: string;
  controls: Control[];
  isLoading: boolean;
}

/** All that a user could work at this moment, found by role so that no screen has to be known in advance. */
export function look(page: Page): Promise<View> {
  return page.evaluate(() => {
    const ROLES = ["button", "tab", "radio", "switch", "checkbox", "menuitem", "option", "slider"];
    const selector = `button, input, textarea, canvas, ${ROLES.map((role) => `[role=${role}]`).join()}`;
    const dialog = [...document.querySelectorAll("[aria-modal=true]")].at(-1);
    const onShow = (query: string) =>
      [...(dialog ?? document).querySelectorAll<HTMLInputElement>(query)].filter(
        (element) =>
          element.checkVisibility({ visibilityProperty: true }) &&
          element.getBoundingClientRect().width > 0 &&
          (element.tagName === "CANVAS" || !element.closest("[aria-hidden=true]")),
      );
    const kindOf = ({ tagName, type, role }: HTMLInputElement): Control["kind"] => {
      if (tagName === "CANVAS") return "surface";
      if (type === "range" || role === "slider") return "range";
      if (type === "date") return "date";
      return /INPUT|TEXTAREA/.test(tagName) && !/checkbox|radio/.test(type) ? "text" : "press";
    };
    for (const element of document.querySelectorAll("[data-control]"))
      element.removeAttribute("data-control");
    const controls = onShow(selector)
      .filter((element) => !element.disabled && !element.readOnly && element.ariaDisabled !== "true")
      .map((element, index) => {
        element.dataset.control = String(index);
        const name = element.ariaLabel ?? element.innerText;
        return {
          index,
          kind: kindOf(element),
          name,
          testId: element.dataset.testid ?? "",
          inputMode: element.inputMode,
        };
      });
    return {
      title: dialog?.ariaLabel ?? onShow("[role=heading], h1")[0]?.textContent ?? "",
      controls,
      isLoading: onShow("[role=progressbar], button[aria-busy=true]").length > 0,
    };
  });
}

/** Scrolls the control into view, and gives its frame. Null if it has gone since the look. */
export function reach(page: Page, { index }: Control) {
  return page.evaluate((wanted) => {
    const element = document.querySelector(`[data-control="${wanted}"]`);
    element?.scrollIntoView({ block: "center", inline: "center" });
    return element && (element.getBoundingClientRect().toJSON() as DOMRect);
  }, index);
}
