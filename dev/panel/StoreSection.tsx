import { Checkbox, Section, type SectionProps, Select, useFakeState } from '~/dev/panel/controls';

export function StoreSection({ adapters: { billing } }: SectionProps) {
  const { isAvailable, purchaseOutcome, entitlement } = useFakeState(billing);

  return (
    <Section title="App store">
      <p>Purchase: {entitlement?.productId ?? 'none'}</p>
      <div className="buttons">
        <button onClick={() => billing.grant('pro_monthly')}>Grant Pro</button>
        <button onClick={() => billing.grant('max_lifetime')}>Grant Max</button>
        <button onClick={billing.expire}>Expire</button>
      </div>
      <Checkbox
        label="Store available"
        isChecked={isAvailable}
        onChange={(value) => billing.setState({ isAvailable: value })}
      />
      <Select
        label="Next purchase"
        value={purchaseOutcome}
        options={['purchased', 'cancelled', 'failed']}
        onChange={(value) => billing.setState({ purchaseOutcome: value })}
      />
    </Section>
  );
}
