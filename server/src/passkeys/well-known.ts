import type { FastifyInstance } from 'fastify';
import type { ServerServices } from '../services';

/** A phone offers this domain's passkeys only to the apps that these files name. */
export function serveAssociations(server: FastifyInstance, { settings }: ServerServices): void {
  server.get('/.well-known/apple-app-site-association', () => ({
    webcredentials: { apps: settings.APPLE_APP_IDS },
  }));

  server.get('/.well-known/assetlinks.json', () =>
    settings.ANDROID_CERT_FINGERPRINTS.map((fingerprint) => ({
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: settings.ANDROID_PACKAGE,
        sha256_cert_fingerprints: [fingerprint],
      },
    })),
  );
}
