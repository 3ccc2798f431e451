// Gestures work only inside one of these, and on Android each Modal needs its own.
export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";
