import type { AccountStore } from '~/services/accountStore';

export async function syncDevice(store: AccountStore): Promise<void> {}

export async function clearDevice(adapters: AccountStore['adapters']): Promise<void> {}
