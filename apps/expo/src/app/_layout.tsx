export { CrashScreen as ErrorBoundary } from "~/features/overview/navigation/CrashScreen";
export { RootLayout as default } from "~/features/overview/navigation/RootLayout";
