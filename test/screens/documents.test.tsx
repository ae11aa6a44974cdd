import { fireEvent, screen } from '@testing-library/react-native';

import { setTestPlan } from '~/test/accountFactories';
import { confirmPicker, pressControl } from '~/test/controls';
import { insertOneOfEach } from '~/test/exportFactories';
import { insertProcedure, insertWorkplace } from '~/test/factories';
import { readDocumentText } from '~/test/readDocument';
import { flushUpdates, renderApp } from '~/test/renderApp';

function seed(context) {
  const { shift } = insertOneOfEach(context);
  insertProcedure(context, shift, { name: 'Sutura', category: 'woundCare', quantity: 5 });
}

async function openPortfolioPreview() {
  await pressControl('Export PDF');
  await flushUpdates(200);
}

function getPreviewText() {
  return readDocumentText(screen.getByTestId('document-preview').props.html);
}

test('acceptance check 8: a free user previews the portfolio, and Share opens the paywall', async () => {
  const { adapters, getPathname } = await renderApp({ path: '/portfolio', plan: 'free', seed });

  await openPortfolioPreview();
  expect(getPreviewText()).toContain('Intubação orotraqueal Airway 2');
  await pressControl('Share');

  expect(getPathname()).toBe('/paywall');
  expect(adapters.files.getState().shared).toEqual([]);
});

describe('portfolio', () => {
  test('without procedures it leads to the calendar', async () => {
    const { getPathname } = await renderApp({ path: '/portfolio' });

    await pressControl('Open the calendar');

    expect(getPathname()).toBe('/calendar');
  });

  test('a search without accents narrows the list and the PDF', async () => {
    await renderApp({ path: '/portfolio', seed });

    fireEvent.changeText(screen.getByLabelText('Search procedures'), 'intubacao');
    await flushUpdates();
    expect(screen.queryByText('Sutura')).toBeNull();
    await openPortfolioPreview();

    expect(getPreviewText()).toContain('Procedures 2 Types 1');
  });

  test('a category narrows the list', async () => {
    await renderApp({ path: '/portfolio', seed });

    await pressControl('All categories');
    await pressControl(/Wound care/, 'radio');

    expect(screen.getByText('Sutura')).toBeOnTheScreen();
    expect(screen.queryByText('Intubação orotraqueal')).toBeNull();
  });

  test('a period without procedures offers to clear the filters', async () => {
    await renderApp({ path: '/portfolio', seed });
    await pressControl('All time');
    await pressControl('Last year');

    await pressControl('Clear filters');

    expect(screen.getByText('Sutura')).toBeOnTheScreen();
  });

  test('a period that ends before it starts is refused', async () => {
    await renderApp({ path: '/portfolio', seed });
    await pressControl('All time');
    await pressControl(/^From/);
    await confirmPicker('2026-10-10');
    await pressControl(/^To:/);
    await confirmPicker('2026-10-01');

    await pressControl('Apply');

    expect(screen.getByText('The end date is before the start date.')).toBeOnTheScreen();
  });

  test("a log entry opens the procedure's shift", async () => {
    const { getPathname } = await renderApp({ path: '/portfolio', seed });
    await pressControl('Log', 'radio');

    await pressControl(/Sutura/);

    expect(getPathname()).toBe('/shifts/shift');
  });
});

describe('statement', () => {
  test('referral days allow sharing the month in the link', async () => {
    const { adapters } = await renderApp({
      path: '/statement?month=2026-09',
      seed: (context) => setTestPlan(context, 'free', { proUntil: context.now + 60_000 }),
    });

    await pressControl('Share');

    expect(adapters.files.getState().shared).toEqual([
      {
        fileName: 'rendeu-statement-2026-09.pdf',
        type: 'pdf',
        text: expect.stringContaining('September 2026'),
      },
    ]);
  });

  test('the period and workplace filters change the preview', async () => {
    await renderApp({
      path: '/statement',
      seed(context) {
        seed(context);
        insertWorkplace(context, { name: 'Hospital São Lucas' });
      },
    });

    await pressControl('Year', 'radio');
    await pressControl('Previous year');
    await pressControl('Hospital São Lucas', 'radio');

    expect(getPreviewText()).toContain('Annual statement 2025 · Hospital São Lucas');
  });

  test('a failed share is shown', async () => {
    const { adapters } = await renderApp({ path: '/statement', seed });
    jest.spyOn(adapters.files, 'sharePdf').mockRejectedValue(new Error('print failed'));

    await pressControl('Share');

    expect(screen.getByText('Could not share the file. Try again.')).toBeOnTheScreen();
  });

  test('a saved name and CRM appear in the header', async () => {
    await renderApp({ path: '/statement' });
    await pressControl('Name and CRM');

    fireEvent.changeText(screen.getByLabelText('Full name'), ' Dr. Teste ');
    fireEvent.changeText(screen.getByLabelText('CRM or other registration'), 'COREN 987');
    await pressControl('Save');

    expect(getPreviewText()).toContain('October 2026 Dr. Teste COREN 987');
  });
});
