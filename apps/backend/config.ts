import { createPrivateKey } from "node:crypto";

import * as z from "zod";

import { DEFAULT_POOL_SIZE } from "./infra/database/connectDatabase";

const MIN_SECRET_LENGTH = 32;
const APPLE_KEY_VARIABLES = ["APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY"];
const REQUIRED_VARIABLES_BY_VARIABLE = {
  APPLE_IOS_CLIENT_ID: APPLE_KEY_VARIABLES,
  APPLE_WEB_CLIENT_ID: [...APPLE_KEY_VARIABLES, "PUBLIC_URL"],
  GOOGLE_WEB_CLIENT_ID: ["GOOGLE_WEB_CLIENT_SECRET"],
};

const integerSchema = z.coerce.number().int();

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "Expected a postgres:// URL"),
});

export const serverConfigSchema = databaseConfigSchema
  .extend({
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: "Expected an smtp:// or smtps:// URL" }),
    MAIL_FROM: z.string().includes("@"),
    AUTH_SECRET: z.string().min(MIN_SECRET_LENGTH),
    HOST: z.string().optional(),
    PORT: integerSchema.min(0).max(65_535).default(3000),
    DATABASE_POOL_SIZE: integerSchema.min(1).default(DEFAULT_POOL_SIZE),
    TRUSTED_PROXY_COUNT: integerSchema.min(0).default(0),
    HOURLY_LIMIT_PER_IP: integerSchema.min(1).default(120),
    PUBLIC_URL: z.url({ protocol: /^https$/, error: "Expected an https:// URL" }).optional(),
    APPLE_IOS_CLIENT_ID: z.string().optional(),
    APPLE_WEB_CLIENT_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z
      .string()
      .refine(isPrivateKey, "Expected the PEM text of a .p8 key")
      .optional(),
    GOOGLE_IOS_CLIENT_ID: z.string().optional(),
    GOOGLE_WEB_CLIENT_ID: z.string().optional(),
    GOOGLE_WEB_CLIENT_SECRET: z.string().optional(),
  })
  .superRefine((config, context) => {
    for (const [name, requiredNames] of Object.entries(REQUIRED_VARIABLES_BY_VARIABLE)) {
      if (!(name in config)) continue;
      for (const missingName of requiredNames.filter((requiredName) => !(requiredName in config))) {
        context.addIssue({ code: "custom", path: [missingName], message: `Required with ${name}` });
      }
    }
  });
export type ServerConfig = z.infer<typeof serverConfigSchema>;

function isPrivateKey(text: string): boolean {
  try {
    return createPrivateKey(text).asymmetricKeyType === "ec";
  } catch {
    return false;
  }
}

/** Throws an error that names each missing or invalid variable. An empty variable counts as unset. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? "Required" : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `  ${path.join(".")}: ${message}`);
  throw new Error(["Invalid environment variables:", ...lines].join("\n"));
}
