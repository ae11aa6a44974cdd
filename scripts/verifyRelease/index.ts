import { checkBundles } from './checkBundles';
import { checkNativeProjects } from './checkNativeProjects';

console.log('Generating the native projects and exporting both bundles…');
const failures = [...checkNativeProjects(), ...checkBundles('artifacts/release')];

if (failures.length > 0) {
  console.error(failures.join('\n'));
  process.exitCode = 1;
} else {
  console.log(
    'The native projects are complete, and the bundles are within the size limit and hold no development code.'
  );
}
