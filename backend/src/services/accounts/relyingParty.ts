import type { Settings } from '../../settings';

/** Passkeys are bound to this host name, which also serves the association files. */
export function getRelyingPartyId(settings: Settings): string {
  return new URL(settings.PUBLIC_URL).hostname;
}

/** An iOS app reports the server's origin. An Android app reports its signing certificate. */
export function getPasskeyOrigins(settings: Settings): string[] {
  const androidOrigins = settings.ANDROID_CERT_FINGERPRINTS.map((fingerprint) => {
    const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${digest.toString('base64url')}`;
  });
  return [new URL(settings.PUBLIC_URL).origin, ...settings.CORS_ORIGINS, ...androidOrigins];
}

export function createAppleAssociation({ IOS_APP_ID }: Settings) {
  return { webcredentials: { apps: IOS_APP_ID === undefined ? [] : [IOS_APP_ID] } };
}

export function createAndroidAssetLinks({ ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS }: Settings) {
  if (ANDROID_PACKAGE === undefined) return [];
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
      },
    },
  ];
}
