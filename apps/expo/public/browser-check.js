// Written in ES5, so that a browser too old for the app can still explain itself.
/* eslint-disable no-var, no-unused-vars */
/* global TRANSLATIONS */
(function () {
  function hasStorage() {
    // Where it is blocked, each of these throws or is missing.
    try {
      return localStorage && sessionStorage && indexedDB;
    } catch (error) {
      return false;
    }
  }

  var problem;
  // The newest built-in that the app relies on.
  if (!Array.prototype.toSorted)
    problem =
      /* i18n */ "This browser is too old for Campaign Field. Update it, or open this link in Chrome 110, Safari 16 (iOS 16), Firefox 115 or newer.";
  else if (!hasStorage())
    problem =
      /* i18n */ "This browser blocks storage, so it can't keep your work. Allow cookies and site data, or open this link in another browser.";
  else return;

  var catalog = TRANSLATIONS[navigator.language.split("-")[0]] || {};
  document.getElementById("loading").textContent = catalog[problem] || problem;
  // The app then finds nothing to mount on, and the message stays.
  document.getElementById("root").id = "unsupported";
})();
