import { palette } from "~/styles";

export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: palette.page },
};
