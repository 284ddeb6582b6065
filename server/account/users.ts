import { randomUUID } from "node:crypto";
import type { User } from "@leeway/contract/account";
import { createSessionEndedError } from "../http/api-error";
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

/** Returns the user of a session, or throws a 401 error if the account was deleted during the request. */
export async function requireUser(users: UserRepository, userId: string): Promise<StoredUser> {
  const user = await users.find(userId);
  if (!user) throw createSessionEndedError();
  return user;
}

export function serializeUser({ fieldUpdatedAt: _, ...user }: StoredUser): User {
  return { ...user, preferredDealerId: user.preferredDealer?.id ?? null };
}
