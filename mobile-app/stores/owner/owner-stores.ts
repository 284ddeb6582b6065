import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";
import { type AccountDeletion, createAccountDeletion } from "@/stores/owner/account-deletion";
import { type ContactStore, createContactStore } from "@/stores/owner/contact-store";
import { createPasskeyStore, type PasskeyStore } from "@/stores/owner/passkey-store";
import { createProductActions, type ProductActions } from "@/stores/owner/product-actions";

export interface OwnerStores {
  passkeys: PasskeyStore;
  contact: ContactStore;
  productActions: ProductActions;
  accountDeletion: AccountDeletion;
}

export function createOwnerStores(ports: Ports, stores: CoreStores): OwnerStores {
  return {
    passkeys: createPasskeyStore(ports.passkeys, stores),
    contact: createContactStore(ports.createId, stores),
    productActions: createProductActions(ports.moduleLink, stores),
    accountDeletion: createAccountDeletion(ports, stores),
  };
}
