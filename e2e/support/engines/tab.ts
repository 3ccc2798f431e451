import { expect } from "@playwright/test";
import type { Map as LibreMap } from "maplibre-gl";
import type { WebDriver, WebElement } from "selenium-webdriver";

import type { LngLat } from "@field/rules/platform/bounds";

import type { Dialer } from "./dialer";

const PATIENCE = { timeout: 30_000, intervals: [100] };

const NOTE_FAULTS = `
  window.faults = [];
  addEventListener("error", (event) => faults.push(event.message));
  addEventListener("unhandledrejection", (event) => faults.push(String(event.reason)));
  addEventListener("securitypolicyviolation", (event) => faults.push(event.violatedDirective));`;

// These two run in the page.
function shownElement(selector: string, name: string): Element | undefined {
  return Array.from(document.querySelectorAll<HTMLElement>(selector)).findLast(
    (element) =>
      element.checkVisibility() &&
      !element.closest("[aria-hidden=true], [aria-disabled=true]") &&
      new RegExp(name).test(
        // An icon is a private-use character.
        element.ariaLabel ?? element.innerText.replace(/\p{Co}/gu, "").trim(),
      ),
  );
}

function pointOverArea(at: LngLat): { x: number; y: number } | null {
  const map = document.querySelector<HTMLElement & { map?: LibreMap }>(
    "[data-testid=map]",
  )?.map;
  if (!map?.loaded() || map.isMoving()) return null;
  const point = map.project(at);
  if (!map.queryRenderedFeatures(point, { layers: ["area-fills"] }).length)
    return null;
  const frame = map.getContainer().getBoundingClientRect();
  return { x: Math.round(frame.x + point.x), y: Math.round(frame.y + point.y) };
}

/** The app in a browser that WebDriver drives. Each action waits until it can be done. */
export class Tab {
  constructor(
    readonly driver: WebDriver,
    private readonly origin: string,
    private readonly dialer: Dialer,
  ) {}

  async open(
    who: { token: string } | null,
    route: string,
    size: { width: number; height: number },
  ): Promise<void> {
    const { driver, origin } = this;
    await driver.manage().window().setRect(size);
    if (who) {
      await driver.get(`${origin}/app/icon.svg`);
      await driver.executeScript(
        'localStorage.setItem("field.token", arguments[0])',
        who.token,
      );
    }
    await driver.get(`${origin}/app${route}`);
    await driver.executeScript(NOTE_FAULTS + this.dialer.script);
  }

  text = (): Promise<string> =>
    this.driver.executeScript("return document.body.innerText");

  faults = (): Promise<string[]> =>
    this.driver.executeScript("return window.faults");

  shows(text: string | RegExp): Promise<void> {
    return expect.poll(this.text, PATIENCE).toMatch(text);
  }

  press(name: string | RegExp): Promise<void> {
    const roles = "[role=button], [role=radio], [role=checkbox], [role=tab]";
    return this.actOn(roles, name, (element) => element.click());
  }

  type(label: string, text: string): Promise<void> {
    return this.actOn("input, textarea", label, (field) =>
      field.sendKeys(text),
    );
  }

  async tapArea(at: LngLat): Promise<void> {
    const { driver } = this;
    const point = await driver.wait(
      () => driver.executeScript<{ x: number; y: number }>(pointOverArea, at),
      PATIENCE.timeout,
      "No area is drawn there.",
    );
    await driver.actions().move(point).click().perform();
  }

  private actOn(
    selector: string,
    name: string | RegExp,
    act: (element: WebElement) => Promise<void>,
  ): Promise<void> {
    const pattern = typeof name === "string" ? `^${name}$` : name.source;
    return expect(async () => {
      const element = await this.driver.executeScript<WebElement | null>(
        shownElement,
        selector,
        pattern,
      );
      if (!element) throw new Error(`No ${pattern} in: ${await this.text()}`);
      await act(element);
    }).toPass(PATIENCE);
  }
}
