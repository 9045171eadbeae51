import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';

const environmentSchema = z.object({
  API_URL: z.url({ protocol: /^https$/, error: 'Set it to the https address of your server' }),
  APPLE_TEAM_ID: z.string().optional(),
});

/** Adds to app.json what differs from one operator's build to another's. */
export default function appConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { data: environment, error } = environmentSchema.safeParse(process.env);
  if (error) throw new Error(z.prettifyError(error));
  const { href, hostname } = new URL(environment.API_URL);
  return {
    ...config,
    ios: {
      ...config.ios,
      appleTeamId: environment.APPLE_TEAM_ID,
      // Passkeys belong to the server's domain.
      associatedDomains: [`webcredentials:${hostname}`],
    },
    extra: { apiUrl: href.replace(/\/+$/, '') },
  };
}
