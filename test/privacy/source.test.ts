import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';

/** The lines of `source` that ESLint would let through in the given file. */
function passingLint(file, lines) {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', file, '--format', 'json'],
    { input: lines.join('\n'), encoding: 'utf8' },
  );
  const refused = JSON.parse(stdout)[0].messages.filter(({ ruleId }) =>
    /^no-(restricted|console)/.test(ruleId),
  );
  return lines.filter((_line, index) => !refused.some(({ line }) => line === index + 1));
}

test('every runtime dependency is on the reviewed list in docs/privacy.md', () => {
  const section = readFileSync('docs/privacy.md', 'utf8')
    .split('## Runtime dependencies')[1]
    .split('\n## ')[0];
  const firstCells = section.match(/^\|[^|]+/gm).join();
  expect([...firstCells.matchAll(/`([^`]+)`/g)].map(([, name]) => name).sort()).toEqual(
    Object.keys(dependencies).sort(),
  );
});

test('lint forbids network calls, logging and stray storage in src/', () => {
  const harmless = 'export const sum = 1 + 1;';
  const lines = [
    "import axios from 'axios';",
    "import { fetch as get } from 'expo/fetch';",
    "import { Linking } from 'react-native';",
    "import { createMemoryStorage } from '../../dev/memoryStorage';",
    "fetch('/x'); // eslint-disable-line",
    "globalThis.fetch('/x');",
    'new XMLHttpRequest();',
    "new WebSocket('/x');",
    "navigator.sendBeacon('/x');",
    "File.downloadFileAsync('/x');",
    "export const address = 'https://example.invalid';",
    "console.log('80 kg');",
    "localStorage.setItem('weight', '80');",
    harmless,
  ];
  expect(passingLint('src/services/probe.ts', lines)).toEqual([harmless]);
});

test('lint keeps storage away from the patient store', () => {
  const lines = [
    "import Storage from '@react-native-async-storage/async-storage';",
    "import { persist } from 'zustand/middleware';",
    "import type { KeyValueStorage } from '../appServices';",
  ];
  expect(passingLint('src/services/stores/patientStore.ts', lines)).toEqual([]);
});
