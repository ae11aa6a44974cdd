const { readFileSync } = require('node:fs');

const { EMPTY_FREE } = require('./scenarios');

const DOCUMENT_HIDDEN_HEIGHT = 500;

function createRestoreScene(pickedText, expectedText) {
  return {
    path: '/backup',
    arrange: ({ setFakeState }) => setFakeState('files', { pickedText }),
    act: ({ press }) => press('backup.restore.action'),
    expectedText,
  };
}

const restorePreview = createRestoreScene(
  readFileSync('test/fixtures/backup-v1.json', 'utf8'),
  'backup.preview.title'
);

async function restoreBackup({ press, waitForText }) {
  await press('backup.restore.action');
  await waitForText('backup.preview.title');
  await press('backup.preview.confirm');
}

module.exports = {
  statement: { path: '/statement?month=2026-09', hiddenHeight: DOCUMENT_HIDDEN_HEIGHT },
  'statement-year': { path: '/statement?year=2026', hiddenHeight: DOCUMENT_HIDDEN_HEIGHT },
  'statement-free-empty': { scenario: EMPTY_FREE, path: '/statement' },
  'document-header': { path: '/document-header' },
  portfolio: { path: '/portfolio' },
  'portfolio-log': {
    path: '/portfolio',
    act: ({ press }) => press('documents.portfolio.views.log'),
    hiddenHeight: 0,
  },
  'portfolio-no-results': {
    path: '/portfolio',
    act: ({ page, t }) => page.getByLabel(t('documents.portfolio.search')).fill('xyz'),
    expectedText: 'documents.portfolio.noResults',
  },
  'portfolio-period-sheet': {
    path: '/portfolio',
    act: ({ press }) => press('documents.portfolio.period.all'),
  },
  'portfolio-category-sheet': {
    path: '/portfolio',
    act: ({ press }) => press('documents.portfolio.allCategories'),
  },
  'portfolio-empty': { scenario: EMPTY_FREE, path: '/portfolio' },
  'portfolio-preview': { path: '/portfolio/preview', hiddenHeight: DOCUMENT_HIDDEN_HEIGHT },
  backup: { path: '/backup' },
  'backup-refused': createRestoreScene('{"format":', 'backup.refused'),
  'backup-preview-sheet': restorePreview,
  'backup-restored': {
    ...restorePreview,
    isIsolated: true,
    act: restoreBackup,
    expectedText: 'backup.undo.title',
  },
  'backup-undo-dialog': {
    ...restorePreview,
    isIsolated: true,
    async act(driver) {
      await restoreBackup(driver);
      await driver.press('backup.undo.revert.action');
    },
    expectedText: 'backup.undo.revert.title',
  },
};
