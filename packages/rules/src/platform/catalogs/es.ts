// Node needs this attribute, and Metro refuses it in a lazy `import()`.
export { default } from "./es.json" with { type: "json" };
