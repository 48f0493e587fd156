import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../settings';

/** The files by which iOS and Android open a listing's link in the app. Each exists once its ids are set. */
export function publishAppLinks(app: FastifyInstance, settings: Settings): void {
  const { appleAppIds, androidAppId, androidCertFingerprints } = settings;
  const hidden = { schema: { hide: true } };
  if (appleAppIds.length > 0) {
    app.get('/.well-known/apple-app-site-association', hidden, () => ({
      applinks: { details: [{ appIDs: appleAppIds, components: [{ '/': '/listing/*' }] }] },
    }));
  }
  if (androidCertFingerprints.length > 0) {
    app.get('/.well-known/assetlinks.json', hidden, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidAppId,
          sha256_cert_fingerprints: androidCertFingerprints,
        },
      },
    ]);
  }
}
