import { SeededRandom } from '../../support/seededRandom';

const FUZZ_SEED = process.env.FUZZ_SEED ?? '1';
const FUZZ_SCALE = Number(process.env.FUZZ_SCALE ?? 1);

/** Runs `runCase` `caseCount` times FUZZ_SCALE, each with its own generator. A failure names the case. */
export async function runFuzzCases(caseCount: number, runCase: (random: SeededRandom) => unknown) {
  for (let index = 0; index < caseCount * FUZZ_SCALE; index += 1) {
    try {
      await runCase(new SeededRandom(`${FUZZ_SEED}/${index}`));
    } catch (cause) {
      throw new Error(`Case ${index} of FUZZ_SEED=${FUZZ_SEED} failed`, { cause });
    }
  }
}

/** CPU time rather than elapsed time, so that other processes do not count. */
export function measureCpuMs(run: () => unknown): number {
  const start = process.cpuUsage();
  run();
  return process.cpuUsage(start).user / 1000;
}
