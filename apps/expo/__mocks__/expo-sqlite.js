// Real SQLite (sql.js) behind the part of expo-sqlite's interface that the app uses.
const loadSqlite = require("sql.js/dist/sql-wasm-inline.js");

exports.openDatabaseAsync = async () => {
  const { Database } = await loadSqlite();
  const database = new Database();
  const select = (text, params) => {
    const statement = database.prepare(text, params.flat());
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  };
  return {
    execAsync: async (text) => void database.exec(text),
    runAsync: async (text, ...params) => void select(text, params),
    getAllAsync: async (text, ...params) => select(text, params),
    getFirstAsync: async (text, ...params) => select(text, params)[0] ?? null,
  };
};
