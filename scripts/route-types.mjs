import { join } from 'node:path';

import { EXPO_ENV, root, run } from './fresh.mjs';

// This is Expo's way to write the typed routes without starting its dev server.
run('npx', ['expo', 'customize', 'tsconfig.json'], { cwd: join(root, 'mobile'), env: EXPO_ENV });
