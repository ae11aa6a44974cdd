import type { SharedFile } from '~/dev/fakeFiles';
import { Section, type SectionProps, useFakeState } from '~/dev/panel/controls';

/** A PDF is downloaded as the HTML that a phone would print. */
function downloadFile({ fileName, type, text }: SharedFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = type === 'pdf' ? `${fileName}.html` : fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function ShareSection({ adapters: { files, device } }: SectionProps) {
  const { shared } = useFakeState(files);
  const { clipboardText, sharedText } = useFakeState(device);

  return (
    <Section title="Share sheet and clipboard">
      <div className="buttons">
        {shared.map((file, index) => (
          <button key={index} onClick={() => downloadFile(file)}>
            {file.fileName}
          </button>
        ))}
      </div>
      <p>Shared text: {sharedText ?? 'none'}</p>
      <p>Clipboard: {clipboardText ?? 'empty'}</p>
    </Section>
  );
}
