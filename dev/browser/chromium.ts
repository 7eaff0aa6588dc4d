import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  ).find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export function getChromiumLaunchOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH || findChromiumOnPath(),
    // The browser map needs WebGL, which SwiftShader provides without a GPU.
    args: ['--disable-gpu', '--disable-quic', '--disable-sync', '--enable-unsafe-swiftshader'],
  };
}
