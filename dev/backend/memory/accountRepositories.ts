import type { Repositories } from "@twotide/backend/infra/database/repositories";

import { deleteAccountRows, type MemoryTables } from "./memoryTables";

export function createAccountRepository(tables: MemoryTables): Repositories["account"] {
  const { accounts, sessions, users } = tables;

  return {
    async findOrInsertAccount(account) {
      const existingAccount = account.email && accounts.findRow({ email: account.email });
      return existingAccount || accounts.insertRow(account);
    },
    findAccount: async (id) => accounts.findRow({ id }),
    findAccountByEmail: async (email) => accounts.findRow({ email }),
    lockAccount: async (id) => accounts.findRow({ id }),
    deleteAccount: async (id) => deleteAccountRows(tables, id),
    async deleteAbandonedAccounts(createdBefore) {
      for (const { id } of accounts.listRows((account) => account.createdAt < createdBefore)) {
        const isInUse = users.findRow({ id }) ?? sessions.findRow({ accountId: id });
        if (!isInUse) deleteAccountRows(tables, id);
      }
    },
    async insertUser(user) {
      if (users.findRow({ id: user.id })) return false;
      users.insertRow(user);
      return true;
    },
    findUser: async (id) => users.findRow({ id }),
    lockUser: async (id) => users.findRow({ id }),
    async updateUser(id, changes) {
      users.updateRows({ id }, () => changes);
    },
  };
}

export function createSubscriptionRepository({
  subscriptions,
}: MemoryTables): Repositories["subscription"] {
  return {
    findSubscription: async (ownerId) => subscriptions.findRow({ ownerId }),
    findStoreSubscription: async (store, storeSubscriptionId) =>
      subscriptions.findRow({ store, storeSubscriptionId }),
    saveSubscription: async (subscription) =>
      subscriptions.upsertRow({ ownerId: subscription.ownerId }, subscription),
  };
}
