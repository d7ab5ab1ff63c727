// Runs TypeScript on a Hermes VM. The VM has no input or output but its prompt, so that carries
// its calls to functions in Node.
import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { type Call, type Callable, type Reply, decode, encode } from './wire';

const folders: Record<string, string> = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
  'win32 x64': 'win64-bin',
};
const folder = folders[`${process.platform} ${process.arch}`];

/** The VM is not published for Linux on Arm. */
export const hermesAvailable = folder !== undefined;

/** The published VM is older than React Native's, so the code is lowered as for older phones. */
async function compile(entry: string): Promise<string> {
  const imports = `import { serve } from './guest'; import main from ${JSON.stringify(entry)};`;
  const { outputFiles } = await build({
    stdin: { contents: `${imports} serve(main);`, resolveDir: __dirname },
    bundle: true,
    write: false,
    target: 'es2019',
    conditions: ['react-native'],
    define: { global: 'globalThis', __DEV__: 'false' },
  });
  const lowered = await transformAsync(outputFiles[0]!.text, {
    filename: 'bundle.js',
    configFile: false,
    compact: true,
    sourceType: 'script',
    presets: [
      ['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }],
    ],
  });
  return lowered!.code!;
}

/** Calls the default export of `entry` with `input`, whose functions all become asynchronous. */
export async function runOnHermes<Result>(entry: string, input: object): Promise<Result> {
  const source = await compile(entry);
  const program = require.resolve('hermes-engine-cli/package.json');
  const vm = spawn(path.join(program, '..', folder ?? '', 'hermes'), [
    '-O',
    '-w',
    '-optimized-eval',
    '-prompt=',
  ]);
  const callables: Callable[] = [];
  const enter = (call: string, text: string) =>
    vm.stdin.write(`${call}(${JSON.stringify(text)}), 0\n`);
  const answer = (reply: Reply) =>
    enter(
      'receive',
      encode(reply, (callable) => callables.push(callable) - 1),
    );

  return new Promise<Result>((resolve, reject) => {
    const fail = (text: unknown) => reject(new Error(`On Hermes: ${text}`));
    vm.on('error', reject).on('exit', (status) => fail(`exit status ${status}`));
    vm.stdin.on('error', reject);
    vm.stderr.on('data', fail);
    createInterface(vm.stdout).on('line', async (line) => {
      if (line === '0') return;
      if (!line.startsWith('{')) return fail(line);
      const { id, target, args } = decode<Call>(line);
      try {
        answer({ id, value: await callables[target]!(...args) });
      } catch (error) {
        answer({ id, error: String(error) });
      }
    });
    const wait = (ms: number) => new Promise((done) => setTimeout(done, ms).unref());
    enter('(0, eval)', source);
    answer({ id: 0, value: { input, wait, resolve, fail } });
  }).finally(() => vm.kill());
}
