import { IconButton } from '~/components/ui/IconButton';

export function DeleteButton({ label, onPress }: { label: string; onPress(): void }) {
  return <IconButton icon="trash-can-outline" variant="danger" label={label} onPress={onPress} />;
}
