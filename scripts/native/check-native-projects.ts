import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../run-expo';
import { checkAndroidProject } from './check-android-project';
import { checkIosProject } from './check-ios-project';

const PREBUILD_INPUTS = [
  'app.config.js',
  'package.json',
  'assets',
  'dev/app.config.js',
  'dev/package.json',
];

function readPackageJson(directory: string): unknown {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

async function checkProject(copyDirectory: string, projectPath: '.' | 'dev'): Promise<void> {
  const projectDirectory = path.join(copyDirectory, projectPath);
  const isProduction = projectPath === '.';
  runExpo(['prebuild', '--no-install'], projectDirectory);

  assert.deepEqual(readPackageJson(projectDirectory), readPackageJson(projectPath));
  checkIosProject(projectDirectory, isProduction);
  await checkAndroidProject(projectDirectory, isProduction);
  console.log(`The iOS and Android projects generated for "${projectPath}" are as expected.`);
}

/** Prebuilds both apps in a temporary copy. Prebuild needs no mobile SDK. */
async function checkNativeProjects(): Promise<void> {
  const copyDirectory = mkdtempSync(path.join(tmpdir(), 'nuthatch-prebuild-'));
  try {
    for (const inputPath of PREBUILD_INPUTS) {
      cpSync(inputPath, path.join(copyDirectory, inputPath), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(copyDirectory, 'node_modules'), 'junction');
    await checkProject(copyDirectory, '.');
    await checkProject(copyDirectory, 'dev');
  } finally {
    rmSync(copyDirectory, { recursive: true });
  }
}

void checkNativeProjects();
