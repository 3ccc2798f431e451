// How sheets move, for the phone's parts and their web twins alike.
import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export const SLIDE_MS = 240;
/** A finger that has moved less than this is still tapping. */
export const DRAG_STARTS = 12;
const DRAG_COUNTS = 40;

export interface SlidingDrawerProps {
  /** Above the drawer. Dragging it opens and shuts the drawer. */
  grip: ReactElement;
  children: ReactNode;
  /** Where the drawer comes to rest. */
  height: number;
  fullHeight: number;
  duration: number;
  onSwipe: (isUpward: boolean) => void;
}

export interface SwipeDownPanelProps {
  /** The top of the panel, by which it is dragged. */
  grip: ReactElement;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
  /** Neither slides in nor follows a finger. */
  isStill: boolean;
  onSwipeDown: () => unknown;
}

export function isSwipe(draggedDown: number): boolean {
  "worklet";
  return Math.abs(draggedDown) > DRAG_COUNTS;
}

export function draggedHeight(
  height: number,
  fullHeight: number,
  draggedDown: number,
): number {
  "worklet";
  return Math.min(fullHeight, Math.max(0, height - draggedDown));
}
