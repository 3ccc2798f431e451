const items = new Map();

exports.Storage = {
  getItemSync: (key) => items.get(key) ?? null,
  setItemSync: (key, value) => void items.set(key, value),
  removeItemSync: (key) => items.delete(key),
  getAllKeysSync: () => [...items.keys()],
};
