/** How areas are labelled: the map's style draws the labels, and the selection's outline avoids them. */
export const AREA_LABEL = {
  layer: "area-labels",
  far: { zoom: 11.5, size: 12 },
  near: { zoom: 13, size: 15 },
  captionScale: 0.8,
};
