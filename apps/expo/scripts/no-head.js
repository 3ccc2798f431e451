// Stands in for the provider of expo-router's <Head>, which no screen uses.
import { Fragment } from "react";

export const Head = { Provider: Fragment };
