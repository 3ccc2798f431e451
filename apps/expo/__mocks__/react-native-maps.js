// The native map as plain views that keep their props, so that tests can read them and fire their events.
const { createElement, useImperativeHandle, useState } = require("react");
const { Platform, View } = require("react-native");

const camera = { animateCamera: jest.fn(), animateToRegion: jest.fn() };

function MapView({ ref, children, ...props }) {
  useImperativeHandle(ref, () => camera);
  const [isReady, setReady] = useState(false);
  const padding = JSON.stringify(props.mapPadding);
  const [firstPadding] = useState(padding);
  // As MapView.java's applyBaseMapPadding does, once the view is laid out.
  if (Platform.OS === "android" && !isReady && padding !== firstPadding)
    throw new Error("GoogleMap.setPadding on a null object reference");
  const onMapReady = () => {
    setReady(true);
    props.onMapReady();
  };
  return createElement(View, { ...props, onMapReady }, isReady && children);
}

const overlay = (testID) => (props) =>
  createElement(View, { ...props, testID });

module.exports = {
  __esModule: true,
  default: MapView,
  camera,
  PROVIDER_GOOGLE: "google",
  Marker: overlay("marker"),
  Polygon: overlay("polygon"),
  Polyline: overlay("polyline"),
};
