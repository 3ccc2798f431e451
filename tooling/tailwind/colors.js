import { palette } from "@field/ui/tokens";

export default { theme: { extend: { colors: palette } } };
