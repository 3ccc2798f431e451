const items = new Map();

exports.getItem = (key) => items.get(key) ?? null;
exports.setItem = (key, value) => void items.set(key, value);
exports.deleteItemAsync = async (key) => void items.delete(key);
