// Preloaded by runAdminCommand. The process sends itself SIGKILL right before the first rename or
// deletion that matches KILL_BEFORE, in the form "rename <target path>" or "rm <path>".
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';

const { rename, rm } = fs;

function killIfMatching(operation: string) {
  const pattern = process.env.KILL_BEFORE;
  if (pattern && new RegExp(pattern).test(operation)) process.kill(process.pid, 'SIGKILL');
}

fs.rename = (sourcePath, targetPath) => {
  killIfMatching(`rename ${targetPath}`);
  return rename(sourcePath, targetPath);
};
fs.rm = (path, options) => {
  killIfMatching(`rm ${path}`);
  return rm(path, options);
};
syncBuiltinESMExports();
