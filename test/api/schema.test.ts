import { spawnSync } from 'node:child_process';

test('the API types match server/openapi.json (run `npm run generate:api`)', () => {
  const command = 'npx openapi-typescript server/openapi.json --output src/api/schema.ts --check';
  const { status, stderr } = spawnSync(command, { shell: true, encoding: 'utf8' });

  expect({ status, stderr }).toMatchObject({ status: 0 });
});
