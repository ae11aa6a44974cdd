import { render, screen } from '@testing-library/react-native';

import { DocumentPreview } from '~/native/DocumentPreview';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

test('the document is shown with scripts disabled', () => {
  render(<DocumentPreview html="<p>Extrato</p>" title="Statement" />);

  expect(screen.getByLabelText('Statement').props).toMatchObject({
    source: { html: '<p>Extrato</p>' },
    javaScriptEnabled: false,
  });
});
