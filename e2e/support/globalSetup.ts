import { exportWebBuild } from '@marram/dev/browser/webBuild';

export default async function buildApp() {
  if (!process.env.SKIP_APP_BUILD) await exportWebBuild();
}
