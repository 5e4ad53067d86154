import type { ApiClient } from "@twotide/contracts";

import type { EditQueue } from "../queue/createEditQueue";
import type { Replica } from "../replica/createReplica";
import type { DeviceClock } from "../syncStore";
import type { Connection } from "./createConnection";

export type SyncContext = {
  api: ApiClient;
  clock: DeviceClock;
  replica: Replica;
  queue: EditQueue;
  connection: Connection;
};
