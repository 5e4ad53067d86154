export type PurchaseService = Record<string, never>; // STUB
