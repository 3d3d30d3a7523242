// Fails if a production bundle holds any module from outside the app. Reads the source maps of `npm run build:bundles`.
import { readdirSync, readFileSync } from 'node:fs';

const SHIPPED = /^\/?(src\/|assets\/|node_modules\/|App\.tsx$|index\.tsx$)|^(\0|__prelude__|require-)/;

for (const platform of ['ios', 'android', 'web']) {
  const folder = `build/bundles/_expo/static/js/${platform}`;
  const modules = readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(`${folder}/${file}`, 'utf8')).sources);
  const strays = modules.filter((module) => !SHIPPED.test(module));
  const isClean =
    strays.length === 0 && modules.some((module) => module.endsWith('src/services/adService.ts'));
  console.log(
    `${platform}: ${modules.length} modules, ${isClean ? 'none from dev/ or test/' : `FAILED ${strays.join(', ')}`}`,
  );
  if (!isClean) process.exitCode = 1;
}
