import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { InspectError, type Verb } from './verb';

function describeFailure(error: unknown): { error: string; message: string } {
  if (error instanceof InspectError) return { error: error.code, message: error.message };
  if (error instanceof z.ZodError) return { error: 'bad-input', message: z.prettifyError(error) };
  if (error instanceof SyntaxError) return { error: 'bad-input', message: error.message };
  return { error: 'failed', message: error instanceof Error ? error.message : String(error) };
}

async function inspect(name = ''): Promise<void> {
  const names = readdirSync('tools/inspect/verbs').map(file => parse(file).name);
  if (!names.includes(name)) {
    console.error(`Usage: npm run -s inspect -- ${names.join('|')} < input.jsonl`);
    process.exitCode = 2;
    return;
  }
  const { verb } = (await import(`./verbs/${name}.ts`)) as { verb: Verb };
  const answer = await verb();
  for await (const line of createInterface({ input: process.stdin })) {
    if (!line.trim()) continue;
    try {
      const input: unknown = JSON.parse(line.trim());
      const started = performance.now();
      const result = await answer(input);
      console.log(JSON.stringify({ result, ms: Number((performance.now() - started).toFixed(2)) }));
    } catch (error) {
      console.log(JSON.stringify(describeFailure(error)));
    }
  }
}

void inspect(process.argv[2]);
