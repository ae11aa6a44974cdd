import { useState } from 'react';
import { View } from 'react-native';

import { PAGE_WIDTH_PX } from '~/documents/styles';
import type { DocumentPreviewProps } from '~/types/platformComponents';

/** Scales the page to the available width, as a phone's web view does. */
export function FakeDocumentPreview({ html, title }: DocumentPreviewProps) {
  const [size, setSize] = useState({ width: PAGE_WIDTH_PX, height: 0 });
  const scale = size.width / PAGE_WIDTH_PX || 1;
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <iframe
        title={title}
        srcDoc={html}
        style={{
          position: 'absolute',
          width: PAGE_WIDTH_PX,
          height: size.height / scale,
          border: 0,
          transform: `scale(${scale})`,
          transformOrigin: 'top left',
        }}
      />
    </View>
  );
}
