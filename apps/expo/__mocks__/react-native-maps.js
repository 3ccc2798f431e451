// The native map as plain views that keep their props, so that tests can read them and fire their events.
const { createElement, useImperativeHandle } = require("react");
const { View } = require("react-native");

const camera = { animateCamera: jest.fn(), animateToRegion: jest.fn() };

function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => camera);
  return createElement(View, props);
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
