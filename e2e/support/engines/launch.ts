import type { WebDriver } from "selenium-webdriver";
import { Builder } from "selenium-webdriver";
import remote from "selenium-webdriver/remote/index.js";

const ENGINES = {
  WebKit: {
    program: "WebKitWebDriver",
    capabilities: { browserName: "MiniBrowser" },
  },
  Firefox: {
    program: "geckodriver",
    capabilities: {
      browserName: "firefox",
      "moz:firefoxOptions": {
        prefs: {
          // No name resolves, so that Firefox reaches no outside service.
          "network.dns.disabled": true,
          "webgl.force-enabled": true,
          // A lane has one core: no spare processes, and fewer frames.
          "dom.ipc.processPrelaunch.enabled": false,
          "fission.autostart": false,
          "layout.frame_rate": 20,
        },
      },
    },
  },
};

export type Engine = keyof typeof ENGINES;

/** Lends a browser, and then ends it and its driver. */
export async function withBrowser(
  engine: Engine,
  work: (driver: WebDriver) => Promise<void>,
): Promise<void> {
  const { program, capabilities } = ENGINES[engine];
  const service = new remote.DriverService.Builder(program)
    .setHostname("127.0.0.1")
    .build();
  try {
    const driver = await new Builder()
      .disableEnvironmentOverrides()
      .usingServer(await service.start())
      .withCapabilities(capabilities)
      .build();
    await work(driver).finally(() => driver.quit());
  } finally {
    await service.kill();
  }
}
