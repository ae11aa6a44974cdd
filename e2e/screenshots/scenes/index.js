const { LONG_VALUES } = require('./scenarios');

/**
 * Each file maps scene names to these fields:
 * - `path`: the route to open.
 * - `scenario`: the starting state; by default, long names and seven-digit amounts on Pro.
 * - `arrange`, `act`: run before and after `path` opens, with the driver of ../driver.js.
 * - `expectedText`: a locale key whose text must be visible before the capture.
 * - `isIsolated`: the scene changes stored data, so it gets a page of its own.
 * - `hiddenHeight`: the height below the fold, where it cannot be measured (a sandboxed frame).
 */
const SCENES = Object.entries({
  ...require('./account'),
  ...require('./documents'),
  ...require('./home'),
  ...require('./money'),
  ...require('./plans'),
  ...require('./shifts'),
  ...require('./workplaces'),
}).map(([name, scene]) => ({ name, scenario: LONG_VALUES, ...scene }));

module.exports = { SCENES };
