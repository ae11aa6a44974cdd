const { createInstance } = require('i18next');
const { readdirSync, readFileSync } = require('node:fs');

const MIN_TOAST_DURATION_MS = 4000;

function createTranslator(language) {
  const namespaces = readdirSync(`locales/${language}`)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      fileName.replace('.json', ''),
      JSON.parse(readFileSync(`locales/${language}/${fileName}`, 'utf8')),
    ]);
  const i18n = createInstance({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(namespaces) } },
  });
  i18n.init({ initAsync: false });
  return i18n.t;
}

/**
 * The actions of a scene. A `name` is a locale key, of which the text before the first placeholder
 * must match, or a literal text, or a regular expression.
 */
function createDriver(page, language) {
  const t = createTranslator(language);
  const resolveName = (name) =>
    typeof name === 'string' ? t(name, { nsSeparator: false }).split('{{')[0].trim() : name;

  function findControl(name) {
    const options = { name: resolveName(name) };
    return page
      .getByRole('button', options)
      .or(page.getByRole('radio', options))
      .or(page.getByRole('switch', options));
  }

  const setFakeState = (fakeName, state) =>
    page.evaluate(([name, changes]) => window.simulator[name].setState(changes), [fakeName, state]);

  return {
    page,
    t,
    setFakeState,
    /** Presses the last match, which is in the topmost sheet or dialog. */
    press: (name) => findControl(name).last().click(),
    pressFirst: (name) => findControl(name).first().click(),
    fill: (name, text) =>
      page
        .getByRole('textbox', { name: resolveName(name) })
        .last()
        .fill(text),
    waitForText: (name) =>
      page.getByText(resolveName(name)).filter({ visible: true }).first().waitFor(),
    enterForeground: () => page.evaluate(() => window.simulator.device.enterForeground()),
    goOffline: () => setFakeState('network', { isOnline: false }),
    /** Drops the long timers, which hide toasts. Needs `isIsolated`. */
    keepToastsOpen: () =>
      page.evaluate((minimumMs) => {
        const startTimer = window.setTimeout;
        window.setTimeout = (callback, delayMs, ...parameters) =>
          delayMs >= minimumMs ? 0 : startTimer(callback, delayMs, ...parameters);
      }, MIN_TOAST_DURATION_MS),
    /** Makes the SQL statements that start with `prefix` throw `message`. Needs `isIsolated`. */
    failStatements: (prefix, message) =>
      page.evaluate(
        (failure) => {
          window.simulator.databases.onStatement((sql) => {
            if (sql.toLowerCase().startsWith(failure.prefix)) throw new Error(failure.message);
          });
        },
        { prefix, message }
      ),
  };
}

module.exports = { createDriver };
