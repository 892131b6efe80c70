import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { readScoringCases, runScoringCase } from './cases/scoring-cases';

function runTypeScriptCases(directory: string): boolean {
  const cases = readScoringCases(directory);
  let failureCount = 0;
  for (const scoringCase of cases) {
    const actual = runScoringCase(scoringCase);
    if (isDeepStrictEqual(actual, scoringCase.expected)) continue;
    failureCount += 1;
    console.error(`FAIL ${scoringCase.id}`);
    console.error(`  expected ${JSON.stringify(scoringCase.expected)}`);
    console.error(`  actual   ${JSON.stringify(actual)}`);
  }
  console.log(`TypeScript: ${cases.length - failureCount} of ${cases.length} cases passed`);
  return failureCount === 0;
}

/** The Go runner reads every kind of case file, so it is the one that fails when no case ran. */
function runGoCases(directory: string): boolean {
  const { status, error } = spawnSync('go', ['-C', 'server', 'run', './dev/cases', directory], {
    stdio: 'inherit',
  });
  if (error) console.error(`Cannot start go: ${error.message}`);
  return status === 0;
}

const directoryArgument = process.argv[2];
if (directoryArgument) {
  // npm runs scripts from the project root and keeps the caller's directory in INIT_CWD.
  const directory = resolve(process.env.INIT_CWD ?? '.', directoryArgument);
  const results = [runTypeScriptCases(directory), runGoCases(directory)];
  process.exitCode = results.every(Boolean) ? 0 : 1;
} else {
  console.error('Usage: npm run test:cases -- DIRECTORY');
  process.exitCode = 2;
}
