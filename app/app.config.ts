import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function appConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.API_URL as string | undefined;
  if (!apiUrl) throw new Error('Set API_URL to the address of the Dawnline server');
  return { ...config, extra: { apiUrl } };
}
