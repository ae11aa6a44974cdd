import type { DeviceStore } from '~/types/platform';

/** An account that has a database on this phone and a verified address. */
interface KnownAccount {
  id: string;
  email: string;
}

function listKnownAccounts(deviceStore: DeviceStore): KnownAccount[] {
  return JSON.parse(deviceStore.get('knownAccounts') ?? '[]') as KnownAccount[];
}

export function findKnownAccountId(deviceStore: DeviceStore, email: string): string | undefined {
  return listKnownAccounts(deviceStore).find((account) => account.email === email)?.id;
}

/** Replaces any account with the same address. */
export function saveKnownAccount(deviceStore: DeviceStore, { id, email }: KnownAccount): void {
  const others = listKnownAccounts(deviceStore).filter((account) => account.email !== email);
  deviceStore.set('knownAccounts', JSON.stringify([...others, { id, email }]));
}

export function removeKnownAccount(deviceStore: DeviceStore, accountId: string): void {
  const others = listKnownAccounts(deviceStore).filter((account) => account.id !== accountId);
  deviceStore.set('knownAccounts', JSON.stringify(others));
}
