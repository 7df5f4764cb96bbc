import { createRequire } from 'node:module';
import { createStandIns } from '../../dev/standIns';
import { createPhone, handOver } from '../../dev/standIns/phoneState';
import { failingWhenFull } from '../../dev/standIns/system';
import { testMapDevices } from './mapDevices';

// Loaded on use, since it needs WebAssembly and `--jitless` has none.
const sqlite = () => createRequire(`${process.cwd()}/package.json`)('node-sqlite3-wasm');

export function openSqlite(connection = new (sqlite().Database)()) {
  return {
    read: async (sql, ...values) => connection.all(sql, values),
    async write(statements) {
      connection.exec('BEGIN');
      try {
        for (const [sql, ...values] of statements) connection.run(sql, values);
        connection.exec('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

function memoryFiles() {
  const stored = new Map<string, Uint8Array>();
  return {
    stored,
    write: async (path, bytes) => void stored.set(path, bytes),
    read: async (path) => stored.get(path) ?? Promise.reject(new Error(`There is no file ${path}.`)),
    uri: async (path) => (stored.has(path) ? `file:///${path}` : null),
    uploadPart: async (path) => new Blob([stored.get(path)]),
    async remove(path) {
      for (const key of stored.keys()) if (`${key}/`.startsWith(`${path}/`)) stored.delete(key);
    },
  };
}

/** A pretend phone for tests that run without a browser: the dev stand-ins around a real SQLite. */
export function createTestDevices({ now, database = openSqlite(), ...state }: any = {}) {
  const phone = createPhone(state);
  const { devices, controls } = createStandIns(phone);
  const handOverFile = async ({ name }) => handOver(phone, 'file', name);
  if (now) controls.setClock(new Date(now).getTime());
  return {
    ...controls,
    devices: {
      ...devices,
      ...testMapDevices(phone),
      database: failingWhenFull(phone, database),
      files: memoryFiles(),
      pickers: { photo: async () => null, document: async () => null },
      sharing: {
        shareText: async (message) => handOver(phone, 'share', message),
        shareFile: handOverFile,
        openFile: handOverFile,
        sharePdf: handOverFile,
        print: handOverFile,
      },
      DateInput: ({ children }) => children,
    } as any,
  };
}
