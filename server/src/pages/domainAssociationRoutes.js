const ANDROID_RELATIONS = [
  'delegate_permission/common.handle_all_urls',
  'delegate_permission/common.get_login_creds',
];

/** The files through which iOS and Android let the app open this host's links and passkeys. */
export async function registerDomainAssociationRoutes(server, { context }) {
  const { applicationId, appleTeamId, androidCertFingerprints } = context.config;
  const appleAppIds = appleTeamId ? [`${appleTeamId}.${applicationId}`] : [];

  server.get('/.well-known/apple-app-site-association', {
    config: { access: 'public' },
    schema: { summary: 'Associate this host with the iOS app' },
    handler: async () => ({
      applinks: { details: [{ appIDs: appleAppIds, components: [{ '/': '/invite/*' }] }] },
      webcredentials: { apps: appleAppIds },
    }),
  });

  server.get('/.well-known/assetlinks.json', {
    config: { access: 'public' },
    schema: { summary: 'Associate this host with the Android app' },
    handler: async () => [
      {
        relation: ANDROID_RELATIONS,
        target: {
          namespace: 'android_app',
          package_name: applicationId,
          sha256_cert_fingerprints: androidCertFingerprints,
        },
      },
    ],
  });
}
