import { MAX_REQUEST_BYTES } from "@twotide/contracts";

import { isLogEdit, type QueuedEdit, type QueuedLogEdit } from "./queuedEdit";

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns the leading log edits of `edits` that fit in one request. */
export function selectBatch(edits: QueuedEdit[], maxEditCount: number): QueuedLogEdit[] {
  const batch: QueuedLogEdit[] = [];
  let maxByteCount = 0;
  for (const edit of edits.slice(0, maxEditCount)) {
    maxByteCount += JSON.stringify(edit).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (!isLogEdit(edit) || maxByteCount > MAX_REQUEST_BYTES) break;
    batch.push(edit);
  }
  return batch;
}
