import {
  type AccountPatch,
  type AccountSettings,
  accountPatchSchema,
  accountSettingsSchema,
  type UnitSystem,
  type User,
  userSchema,
} from "@leeway/contract/account";
import { timestampSchema } from "@leeway/contract/fields";
import { getNextTimestamp } from "@leeway/contract/sync";
import { parseUserInput } from "@/domain/user-input-error";
import { t } from "@/i18n";
import type { ReadableStore } from "@/stores/readable-store";
import type { SessionStore } from "@/stores/session/session-store";
import type { OutboxWrite } from "@/stores/sync/outbox";
import type { SyncDependencies } from "@/stores/sync/replica";

const ACCOUNT_PATH = "/account";

const storedAccountSchema = accountSettingsSchema.extend({ updatedAt: timestampSchema.optional() });

/** The settings of the signed-in user or the guest. */
export interface AccountStore extends ReadableStore<AccountSettings> {
  /** Throws `UserInputError` for an invalid value. */
  update(settings: Partial<AccountSettings>): void;
}

function buildPatch(body: AccountPatch): OutboxWrite {
  return {
    method: "PATCH",
    path: ACCOUNT_PATH,
    recordPath: ACCOUNT_PATH,
    label: t("sync.settingsLabel"),
    body,
  };
}

export function createAccountStore(
  { userStorage, sync, session }: SyncDependencies & { session: SessionStore },
  regionUnits: UnitSystem,
): AccountStore {
  const account = userStorage.createValue("account", storedAccountSchema, {
    displayName: "",
    units: regionUnits,
    preferredDealer: null,
  });

  function listPendingPatches(): unknown[] {
    return sync.outbox
      .listEntries()
      .filter((entry) => entry.recordPath === ACCOUNT_PATH)
      .map((entry) => entry.body);
  }

  function updateSettings(settings: Partial<AccountSettings>): void {
    const patch = parseUserInput(accountPatchSchema, {
      ...settings,
      updatedAt: getNextTimestamp(account.getState().updatedAt),
    });
    account.set({ ...account.getState(), ...patch });
    sync.enqueue(buildPatch(patch));
  }

  function mergeUser(user: User): void {
    account.set(storedAccountSchema.parse(Object.assign({}, user, ...listPendingPatches())));
  }

  session.onStart((user) => {
    const { units } = account.getState();
    mergeUser(user);
    // The server does not know the phone's region, so a new account takes its units from the phone.
    if (user.updatedAt === user.createdAt && units !== user.units) updateSettings({ units });
  });

  sync.register({
    refresh: async (api) => mergeUser(await api.get(ACCOUNT_PATH, userSchema)),
    clearSynced: account.reset,
    listWrites: () => (account.getState().updatedAt ? [buildPatch(account.getState())] : []),
  });

  return { ...account, update: updateSettings };
}
