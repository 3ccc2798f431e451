// Written in ES5, so that a browser too old for the app can still explain itself.
(function () {
  // The newest built-in that the app relies on: Chrome 110, Safari 16, Firefox 115.
  if (Array.prototype.toSorted) return;
  document.getElementById("loading").textContent =
    "This browser is too old for Campaign Field. Update it, or open this link in " +
    "Chrome 110, Safari 16 (iOS 16), Firefox 115 or newer.";
  // The app then finds nothing to mount on, and the message stays.
  document.getElementById("root").id = "unsupported";
})();
