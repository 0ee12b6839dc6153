export const SESSION_KEY = 'mealjot:session';

export const getAccountPrefix = (accountId: string) => `mealjot:account:${accountId}:`;

export const getJournalPrefix = (accountId: string) =>
  `${getAccountPrefix(accountId)}journal:`;

export const getSyncProgressKey = (accountId: string) =>
  `${getAccountPrefix(accountId)}sync`;

export const getBackupKey = (accountId: string, partitionKey: string, timeMs: number) =>
  `${getAccountPrefix(accountId)}backup:${partitionKey}:${timeMs}`;

export const getValueKey = (accountId: string, name: string) =>
  `${getAccountPrefix(accountId)}value:${name}`;
