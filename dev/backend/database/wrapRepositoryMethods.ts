import type { Repositories } from "@twotide/backend/infra/database/repositories";

type RepositoryMethod = (...parameters: never[]) => Promise<unknown>;

function mapValues<Value>(
  record: Record<string, Value>,
  mapValue: (value: Value) => Value,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value)]));
}

/** Returns repositories that pass every call through `interceptCall`. */
export function wrapRepositoryMethods(
  repositories: Repositories,
  interceptCall: <Result>(callMethod: () => Promise<Result>) => Promise<Result>,
): Repositories {
  function wrapMethod(method: RepositoryMethod): RepositoryMethod {
    return (...parameters) => interceptCall(() => method(...parameters));
  }

  return mapValues<Record<string, RepositoryMethod>>(repositories, (repository) =>
    mapValues(repository, wrapMethod),
  ) as Repositories;
}
