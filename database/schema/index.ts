export * from '~/database/schema/account';
export * from '~/database/schema/backup';
export * from '~/database/schema/detection';
export * from '~/database/schema/money';
export * from '~/database/schema/profile';
export * from '~/database/schema/shifts';
export * from '~/database/schema/workplaces';
