import appLinks from '@cake-market/contract/appLinks.json';
import type { FastifyInstance } from 'fastify';

interface AppIdentity {
  /** The iOS bundle identifier, which is also the Android package name. */
  appId: string;
  appleTeamId?: string;
  androidCertFingerprints?: string[];
}

const routeOptions = { schema: { hide: true } };

/** Serves the association files that let iOS and Android open this site's URLs in the app. */
export function serveAppLinks(http: FastifyInstance, identity: AppIdentity): void {
  const { appId, appleTeamId, androidCertFingerprints } = identity;
  if (appleTeamId) {
    const components = appLinks.pathPrefixes.map((prefix) => ({ '/': `${prefix}*` }));
    http.get('/.well-known/apple-app-site-association', routeOptions, () => ({
      applinks: { details: [{ appIDs: [`${appleTeamId}.${appId}`], components }] },
    }));
  }
  if (androidCertFingerprints) {
    http.get('/.well-known/assetlinks.json', routeOptions, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appId,
          sha256_cert_fingerprints: androidCertFingerprints,
        },
      },
    ]);
  }
}
