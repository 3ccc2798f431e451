export { TabsLayout as default } from "~/features/overview/navigation/TabsLayout";
