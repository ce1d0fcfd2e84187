// Loaded into a server with --import. While the file named by FAULT_FILE exists, the embedded
// database's writes fail with the code in that file. No real disk is filled.
import fs from 'node:fs';
import process from 'node:process';

const { writeSync } = fs;

fs.writeSync = (descriptor, ...rest) => {
  if (descriptor > 2 && fs.existsSync(process.env.FAULT_FILE)) {
    const code = fs.readFileSync(process.env.FAULT_FILE, 'utf8');
    throw code ? Object.assign(new Error(code), { code }) : new RangeError('memory access out of bounds');
  }
  return writeSync(descriptor, ...rest);
};
