// The phone's two network modules, over Node's HTTP. React Native's XMLHttpRequest and Expo's fetch run unchanged above them.
const { EventEmitter } = require("node:events");
const http = require("node:http");
const { text } = require("node:stream/consumers");

const events = new EventEmitter().setMaxListeners(0);
const requests = [];

/** Under XMLHttpRequest. Text bodies only. */
exports.RCTNetworking = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  sendRequest(method, _name, url, headers, body, _type, _parts, _ms, onId) {
    const request = http.request(url, { method, headers, agent: false });
    const id = requests.push(request);
    const emit = (name, ...values) => events.emit(name, [id, ...values]);
    const fail = (error) => emit("didCompleteNetworkResponse", error.message);
    onId(id);
    request.on("error", fail).on("response", (response) => {
      emit("didReceiveNetworkResponse", response.statusCode, response.headers);
      text(response).then((data) => {
        emit("didReceiveNetworkData", data);
        emit("didCompleteNetworkResponse");
      }, fail);
    });
    request.end(body ?? undefined);
  },
  abortRequest: (id) => requests[id - 1].destroy(),
};

/** Under fetch. As in NativeResponse.swift, a body is held back until `startStreaming`, and then comes as events. */
exports.ExpoFetchModule = {
  NativeResponse: class extends EventEmitter {
    async startStreaming() {
      this.incoming
        .on("data", (data) =>
          this.emit("didReceiveResponseData", new Uint8Array(data)),
        )
        .on("end", () => this.emit("didComplete"))
        .on("error", (error) => this.emit("didFailWithError", error.message));
      return null;
    }
  },
  NativeRequest: class {
    constructor(response) {
      this.response = response;
    }
    start(url, { method, headers }) {
      return new Promise((resolve, reject) => {
        this.request = http
          .request(url, {
            method,
            headers: Object.fromEntries(headers),
            agent: false,
          })
          .on("response", (incoming) =>
            resolve(Object.assign(this.response, { incoming })),
          )
          .on("error", reject)
          .end();
      });
    }
    cancel() {
      this.request.destroy();
    }
  },
};
