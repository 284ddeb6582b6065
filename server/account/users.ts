import { randomUUID } from "node:crypto";
import type { User } from "@leeway/contract/account";
import type { StoredUser, UserRepository } from "./repository";

export function findOrCreateUser(users: UserRepository, email: string): Promise<StoredUser> {
  const createdAt = new Date().toISOString();
  return users.insertIfAbsent({
    id: randomUUID(),
    email,
    displayName: "",
    units: "metric",
    preferredDealer: null,
    createdAt,
    updatedAt: createdAt,
    fieldUpdatedAt: {},
  });
}

export function serializeUser({ fieldUpdatedAt: _, ...user }: StoredUser): User {
  return { ...user, preferredDealerId: user.preferredDealer?.id ?? null };
}
