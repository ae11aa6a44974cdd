import type { DocumentPreviewProps } from '~/types/platformComponents';

export function FakeDocumentPreview({ html, title }: DocumentPreviewProps) {
  return (
    <iframe
      title={title}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={{ flex: 1, width: '100%', border: 0, background: '#ffffff' }}
    />
  );
}
