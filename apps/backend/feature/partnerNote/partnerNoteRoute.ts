import { idParamsSchema, partnerNoteFieldsSchema, partnerNoteSchema } from "@twotide/contracts";
import { Hono } from "hono";

import type { AppDependencies } from "../../dependencies";
import { requireUser } from "../../middleware/authentication";
import { validateRequest } from "../../middleware/validation";
import { createNote, listNotes, updateNote } from "./partnerNoteUsecase";

export function createPartnerNoteRoute(dependencies: AppDependencies): Hono {
  const route = new Hono();
  const partnerGuard = requireUser(dependencies, "partner");
  const idValidator = validateRequest("param", idParamsSchema);

  route.get("/notes", partnerGuard, async (context) =>
    context.json({ notes: await listNotes(dependencies, context.get("user").id) }),
  );

  route.post(
    "/notes",
    partnerGuard,
    validateRequest("json", partnerNoteSchema),
    async (context) => {
      const note = context.req.valid("json");
      return context.json(await createNote(dependencies, context.get("user").id, note));
    },
  );

  route.put(
    "/notes/:id",
    partnerGuard,
    idValidator,
    validateRequest("json", partnerNoteFieldsSchema),
    async (context) => {
      const note = { ...context.req.valid("param"), ...context.req.valid("json") };
      await updateNote(dependencies, context.get("user").id, note);
      return context.json(note);
    },
  );

  route.delete("/notes/:id", partnerGuard, idValidator, async (context) => {
    const { id } = context.req.valid("param");
    await dependencies.repositories.partnerNote.deleteNote(context.get("user").id, id);
    return context.body(null, 204);
  });

  return route;
}
