import { useState } from 'react';

import { eraseStoredData } from '~/dev/browser/databasePersistence';
import { restartWithScenario } from '~/dev/browser/scenario';
import { Section, Select } from '~/dev/panel/controls';
import { SAMPLE_DATA, type SampleDataName } from '~/dev/sampleData';

const SAMPLE_DATA_NAMES = Object.keys(SAMPLE_DATA) as SampleDataName[];

async function reinstall() {
  await eraseStoredData();
  location.assign('/');
}

export function AccountSection() {
  const [data, setData] = useState<SampleDataName>('physician');

  return (
    <Section title="Test account">
      <div className="buttons">
        <button onClick={() => restartWithScenario({ plan: 'free' })}>New free account</button>
        <button onClick={() => restartWithScenario({ plan: 'pro' })}>New Pro account</button>
        <button onClick={reinstall}>Reinstall the app</button>
      </div>
      <Select label="Sample data" value={data} options={SAMPLE_DATA_NAMES} onChange={setData} />
      <div className="buttons">
        <button onClick={() => restartWithScenario({ plan: 'pro', data })}>
          Load into a new Pro account
        </button>
      </div>
    </Section>
  );
}
