// Its types lack the full path, which Node needs.
declare module "selenium-webdriver/remote/index.js" {
  export * from "selenium-webdriver/remote";
}
