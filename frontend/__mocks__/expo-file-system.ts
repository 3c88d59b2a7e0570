import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import axios from "axios";

/** Uses real files in the test run's temporary directory. */
class Entry {
  filePath: string;

  constructor(base, ...segments) {
    this.filePath = path.join(fileURLToPath(base.uri ?? base), ...segments);
  }

  get uri() {
    return pathToFileURL(this.filePath).href;
  }

  get name() {
    return path.basename(this.filePath);
  }

  get exists() {
    return fs.existsSync(this.filePath);
  }

  delete() {
    fs.rmSync(this.filePath, { recursive: true });
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  list() {
    return fs.readdirSync(this.filePath).map((name) => new File(this, name));
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) {
      throw new Error(`Directory already exists: ${this.uri}`);
    }
    fs.mkdirSync(this.filePath, { recursive: intermediates || this.exists });
  }
}

export class File extends Entry {
  static async downloadFileAsync(url: string, destination: File, { headers }) {
    const options = { headers, responseType: "arraybuffer", validateStatus: null } as const;
    const { status, data } = await axios.get(url, options);
    if (status >= 300) {
      throw new Error(`Unable to download a file: response has status ${status}`);
    }
    destination.write(data);
    return destination;
  }

  get extension() {
    return path.extname(this.filePath);
  }

  async bytes() {
    return fs.readFileSync(this.filePath);
  }

  write(content) {
    fs.writeFileSync(this.filePath, content);
  }

  async copy(directory: Directory) {
    const destination = new File(directory, this.name);
    if (destination.exists) {
      const error = new Error(`Destination already exists: ${destination.uri}`);
      throw Object.assign(error, { code: "ERR_DESTINATION_ALREADY_EXISTS" });
    }
    fs.copyFileSync(this.filePath, destination.filePath);
  }

  async move(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) {
      throw new Error(`Destination already exists: ${destination.uri}`);
    }
    fs.renameSync(this.filePath, destination.filePath);
    this.filePath = destination.filePath;
  }
}

function createSystemDirectory(name: string) {
  const directory = new Directory(pathToFileURL(process.env.TEST_FILE_DIRECTORY).href, name);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export const Paths = {
  // Test files run in parallel, and export files under the same names.
  cache: createSystemDirectory(`cache-${process.env.JEST_WORKER_ID}`),
  document: createSystemDirectory("document"),
};
