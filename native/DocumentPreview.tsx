import { WebView } from 'react-native-webview';

import type { DocumentPreviewProps } from '~/types/platformComponents';

/** Shows the document's HTML, scaled to fit and zoomable. It runs no script and opens no link. */
export function DocumentPreview({ html, title }: DocumentPreviewProps) {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ html }}
      originWhitelist={['about:blank']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      textZoom={100}
    />
  );
}
