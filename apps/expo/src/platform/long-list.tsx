export { LegendList as LongList } from "@legendapp/list/react-native";
